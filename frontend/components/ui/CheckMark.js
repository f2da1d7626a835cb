import { useTone } from '@/contexts/ToneContext';

import Icon from './Icon';

export default function CheckMark({ checked }) {
  const { color } = useTone();

  return checked ? (
    <Icon name="checkmark-circle" size="xl" style={{ color }} />
  ) : (
    <Icon name="ellipse-outline" size="xl" color="textSecondary" />
  );
}

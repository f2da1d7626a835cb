import { useTone } from '@/contexts/ToneContext';
import styles from '@/styles/components/ui/Chip.styles';

import AppPressable from './AppPressable';
import AppText from './AppText';
import Icon from './Icon';

export default function Chip({ label, selected, icon, dropdown, style, ...pressableProps }) {
  const { color } = useTone();
  const contentColor = selected ? 'onAccent' : 'textSecondary';

  return (
    <AppPressable
      aria-label={label}
      style={[styles.chip, selected && { backgroundColor: color, borderColor: color }, style]}
      {...pressableProps}
    >
      {icon && <Icon name={icon} size="sm" color={contentColor} />}
      <AppText variant="secondaryStrong" color={contentColor} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {dropdown && <Icon name="chevron-down" size="sm" color={contentColor} />}
    </AppPressable>
  );
}

import { View } from 'react-native';

import { useTone } from '@/contexts/ToneContext';
import styles from '@/styles/components/ui/SwitchRow.styles';

import ListRow from './ListRow';

/** A switch whose touch target is its whole row. */
export default function SwitchRow({ value, onChange, ...rowProps }) {
  const { color } = useTone();

  const indicator = (
    <View style={[styles.track, value && { backgroundColor: color }]}>
      <View style={[styles.thumb, value && styles.checkedThumb]} />
    </View>
  );

  return (
    <ListRow role="switch" aria-checked={value} trailing={indicator} onPress={() => onChange(!value)} {...rowProps} />
  );
}

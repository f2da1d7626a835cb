import { View } from 'react-native';

import styles from '@/styles/components/ui/RoundButton.styles';

import AppPressable from './AppPressable';
import AppText from './AppText';
import Icon from './Icon';

export default function RoundButton({ icon, label, selected, destructive, ...pressableProps }) {
  return (
    <AppPressable
      role={selected === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={selected}
      style={styles.button}
      {...pressableProps}
    >
      <View style={[styles.disc, selected && styles.selected, destructive && styles.destructive]}>
        <Icon name={icon} size="xl" color={selected ? 'onAccent' : 'text'} />
      </View>
      <AppText variant="secondary">{label}</AppText>
    </AppPressable>
  );
}

import { View } from 'react-native';

import styles from '@/styles/components/ui/Column.styles';
import { SPACING } from '@/styles/theme';

/** A vertical stack. With `fill`, it takes the remaining space of its parent. */
export default function Column({ gap = 'md', align, fill, style, ...viewProps }) {
  return <View style={[{ gap: SPACING[gap], alignItems: align }, fill && styles.fill, style]} {...viewProps} />;
}

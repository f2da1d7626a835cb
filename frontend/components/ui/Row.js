import { Children } from 'react';
import { View } from 'react-native';

import styles from '@/styles/components/ui/Row.styles';
import { SPACING } from '@/styles/theme';

/** A horizontal stack. With `equal`, the children share its width. */
export default function Row({ gap = 'md', equal, wrap, align = 'center', justify, style, children, ...viewProps }) {
  const layout = { gap: SPACING[gap], alignItems: equal ? 'stretch' : align, justifyContent: justify };

  return (
    <View style={[styles.row, layout, wrap && styles.wrap, style]} {...viewProps}>
      {equal ? Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>) : children}
    </View>
  );
}

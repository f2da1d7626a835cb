import { StyleSheet } from 'react-native';

import { COLORS, SIZES, SPACING } from '@/styles/theme';

export default StyleSheet.create({
  container: { flex: 1 },
  list: { minWidth: SIZES.listWidth },
  detail: { paddingLeft: SPACING.lg, borderLeftWidth: SIZES.border, borderLeftColor: COLORS.border },
});

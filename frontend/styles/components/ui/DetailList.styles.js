import { StyleSheet } from 'react-native';

import { COLORS, SIZES, SPACING } from '@/styles/theme';

export default StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.xs },
  row: { minHeight: SIZES.touchTarget, paddingVertical: SPACING.sm },
  divider: { borderTopWidth: SIZES.border, borderTopColor: COLORS.border },
  label: { maxWidth: '50%' },
  value: { flex: 1, minWidth: 0, textAlign: 'right' },
});

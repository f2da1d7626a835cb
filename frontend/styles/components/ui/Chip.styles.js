import { StyleSheet } from 'react-native';

import { COLORS, RADIUS, SIZES, SPACING } from '@/styles/theme';

export default StyleSheet.create({
  chip: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    backgroundColor: COLORS.card,
    borderColor: COLORS.inputBorder,
    borderWidth: SIZES.border,
    borderRadius: RADIUS.input,
  },
  label: { flexShrink: 1, paddingHorizontal: SPACING.xxs },
});

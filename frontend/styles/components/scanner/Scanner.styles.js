import { StyleSheet } from 'react-native';

import { COLORS, RADIUS, SIZES, SPACING } from '@/styles/theme';

export default StyleSheet.create({
  scanner: {
    flexGrow: 1,
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: SIZES.border,
    borderColor: COLORS.inputBorder,
    overflow: 'hidden',
  },
  readerField: { borderColor: COLORS.inputBorder, backgroundColor: COLORS.page },
});

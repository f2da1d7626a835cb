import { StyleSheet } from 'react-native';

import { COLORS, RADIUS, SHADOWS, SIZES, SPACING } from '@/styles/theme';

export default StyleSheet.create({
  host: { position: 'absolute', left: SPACING.md, right: SPACING.md, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    width: '100%',
    maxWidth: SIZES.formWidth,
    minHeight: SIZES.button,
    marginTop: SPACING.sm,
    padding: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    borderRadius: RADIUS.button,
    borderWidth: SIZES.border,
    backgroundColor: COLORS.raised,
    boxShadow: SHADOWS.floating,
  },
  message: { flex: 1 },
});

import { StyleSheet } from 'react-native';

import { COLORS, OPACITY, RADIUS, SIZES, SPACING, TONES } from '@/styles/theme';

export default StyleSheet.create({
  container: { flex: 1, minHeight: SIZES.tile },
  slot: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    overflow: 'hidden',
    borderWidth: SIZES.border,
    borderColor: COLORS.inputBorder,
    borderRadius: RADIUS.input,
  },
  empty: { borderStyle: 'dashed', borderColor: TONES.neutral.border },
  invalid: { borderColor: TONES.danger.color },
  thumbnail: { ...StyleSheet.absoluteFillObject, opacity: OPACITY.disabled },
});

import { StyleSheet } from 'react-native';

import { OPACITY, RADIUS, SIZES, SPACING } from '@/styles/theme';

export default StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  large: { minHeight: SIZES.button },
  compact: { minHeight: SIZES.touchTarget, gap: SPACING.xs, borderRadius: RADIUS.input },
  tile: { minHeight: SIZES.tile, flexDirection: 'column', paddingHorizontal: SPACING.xs },
  loading: { opacity: OPACITY.pressed },
  label: { flexShrink: 1, paddingHorizontal: SPACING.xxs, textAlign: 'center' },
});

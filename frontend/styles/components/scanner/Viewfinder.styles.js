import { StyleSheet } from 'react-native';

import { COLORS, RADIUS, SIZES, SPACING } from '@/styles/theme';

export default StyleSheet.create({
  // At least as high as the two camera buttons beside it.
  area: { flex: 1, minHeight: SIZES.touchTarget * 2 + SPACING.sm, alignItems: 'center', justifyContent: 'center' },
  frame: {
    position: 'absolute',
    height: '54%',
    minHeight: SIZES.tile,
    maxHeight: SIZES.viewfinder,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  corner: {
    position: 'absolute',
    width: '26%',
    height: '26%',
    minWidth: SPACING.xl,
    minHeight: SPACING.xl,
    borderTopWidth: SIZES.stroke,
    borderLeftWidth: SIZES.stroke,
    borderTopLeftRadius: RADIUS.button,
  },
  topLeft: { top: 0, left: 0 },
  topRight: { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  bottomRight: { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  bottomLeft: { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
    backgroundColor: COLORS.scrim,
    textAlign: 'center',
  },
});

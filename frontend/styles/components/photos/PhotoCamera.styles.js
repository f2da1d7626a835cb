import { StyleSheet } from 'react-native';

import { COLORS, RADIUS, SIZES, SPACING } from '@/styles/theme';

export default StyleSheet.create({
  viewfinder: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.card, backgroundColor: COLORS.card },
  camera: { flex: 1 },
  shutter: {
    width: SIZES.disc,
    height: SIZES.disc,
    padding: SPACING.xs,
    borderWidth: SPACING.xxs,
    borderColor: COLORS.text,
    borderRadius: RADIUS.full,
  },
  shutterCenter: { flex: 1, justifyContent: 'center', borderRadius: RADIUS.full, backgroundColor: COLORS.text },
});

import { StyleSheet } from 'react-native';

import { FONTS, RADIUS, SIZES, SPACING } from '@/styles/theme';

export default StyleSheet.create({
  tab: {
    flex: 1,
    maxHeight: SIZES.rail,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.xxs,
    paddingTop: SPACING.xs,
    borderRadius: RADIUS.hero,
  },
  badge: { position: 'absolute', top: -SPACING.sm, left: SPACING.lg, flexDirection: 'row' },
  label: { fontFamily: FONTS.semibold },
  indicator: { width: SPACING.lg, height: SIZES.stroke, borderRadius: RADIUS.full },
});

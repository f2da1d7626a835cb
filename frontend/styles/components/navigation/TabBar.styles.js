import { StyleSheet } from 'react-native';

import { COLORS, RADIUS, SHADOWS, SIZES, SPACING } from '@/styles/theme';

export default StyleSheet.create({
  barMargin: { paddingHorizontal: SPACING.md },
  railMargin: { paddingTop: SPACING.md, paddingLeft: SPACING.lg },
  surface: {
    borderWidth: SIZES.border,
    borderColor: COLORS.border,
    backgroundColor: COLORS.tabBar,
    boxShadow: SHADOWS.floating,
  },
  bar: { minHeight: SIZES.tabBar, flexDirection: 'row', paddingHorizontal: SPACING.xs, borderRadius: RADIUS.full },
  rail: { flex: 1, width: SIZES.rail, paddingVertical: SPACING.md, borderRadius: RADIUS.hero },
});

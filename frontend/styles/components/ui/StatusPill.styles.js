import { StyleSheet } from 'react-native';

import { RADIUS, SIZES, SPACING } from '@/styles/theme';

export default StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  dot: { width: SIZES.dot, height: SIZES.dot, borderRadius: RADIUS.full },
  label: { flexShrink: 1, paddingHorizontal: SPACING.xxs },
});

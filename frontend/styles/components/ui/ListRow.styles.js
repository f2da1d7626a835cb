import { StyleSheet } from 'react-native';

import { RADIUS, SIZES, SPACING } from '@/styles/theme';

export default StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  content: {
    flex: 1,
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.md + SPACING.xxs,
    borderRadius: RADIUS.card,
  },
  tags: { marginTop: SPACING.xxs },
  action: { marginLeft: -SPACING.xs, paddingRight: SPACING.md },
});

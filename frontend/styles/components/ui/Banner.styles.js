import { StyleSheet } from 'react-native';

import { RADIUS, SIZES, SPACING } from '@/styles/theme';

export default StyleSheet.create({
  banner: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  action: { maxWidth: '48%' },
});

import { StyleSheet } from 'react-native';

import { COLORS, RADIUS, SIZES, SPACING } from '@/styles/theme';

export default StyleSheet.create({
  button: { alignItems: 'center', gap: SPACING.sm },
  disc: {
    width: SIZES.disc,
    height: SIZES.disc,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: COLORS.raised,
  },
  selected: { backgroundColor: COLORS.text },
  destructive: { backgroundColor: COLORS.hangUp },
});

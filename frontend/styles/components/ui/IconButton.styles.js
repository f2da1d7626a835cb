import { StyleSheet } from 'react-native';

import { COLORS, RADIUS, SIZES } from '@/styles/theme';

export default StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
  },
  outline: { backgroundColor: COLORS.card, borderColor: COLORS.border },
});

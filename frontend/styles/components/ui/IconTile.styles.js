import { StyleSheet } from 'react-native';

import { RADIUS, SIZES } from '@/styles/theme';

export default StyleSheet.create({
  tile: {
    width: SIZES.iconTile,
    height: SIZES.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
  },
  round: { borderRadius: RADIUS.full },
});

import { StyleSheet } from 'react-native';

import { RADIUS, SIZES } from '@/styles/theme';

export default StyleSheet.create({
  avatar: {
    width: SIZES.iconTile,
    aspectRatio: 1,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

import { StyleSheet } from 'react-native';

import { RADIUS } from '@/styles/theme';

export default StyleSheet.create({
  thumbnail: { aspectRatio: 16 / 10, borderRadius: RADIUS.input },
});

import { StyleSheet } from 'react-native';

import { SIZES } from '@/styles/theme';

export default StyleSheet.create({
  input: { flex: 1 },
  singleLine: { height: SIZES.touchTarget },
});

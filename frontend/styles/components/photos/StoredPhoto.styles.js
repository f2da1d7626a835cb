import { StyleSheet } from 'react-native';

import { COLORS } from '@/styles/theme';

export default StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: COLORS.raised },
  image: { ...StyleSheet.absoluteFillObject },
});

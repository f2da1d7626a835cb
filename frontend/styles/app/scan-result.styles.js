import { StyleSheet } from 'react-native';

import { SIZES } from '@/styles/theme';

export default StyleSheet.create({
  // Transparent rather than zero-sized: Android gives no focus to a view without a size.
  readerField: { position: 'absolute', width: SIZES.touchTarget, opacity: 0, pointerEvents: 'none' },
});

import { StyleSheet } from 'react-native';

import { RADIUS, SIZES, TONES } from '@/styles/theme';

export default StyleSheet.create({
  profileButton: { borderRadius: RADIUS.full, borderWidth: SIZES.border, borderColor: TONES.brand.border },
});

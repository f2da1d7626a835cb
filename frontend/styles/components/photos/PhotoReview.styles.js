import { StyleSheet } from 'react-native';

import { COLORS, RADIUS, SIZES } from '@/styles/theme';

export default StyleSheet.create({
  photo: { flex: 1, borderRadius: RADIUS.card, backgroundColor: COLORS.card },
  actions: { width: '100%', maxWidth: SIZES.formWidth, alignSelf: 'center' },
});

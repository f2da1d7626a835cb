import { StyleSheet } from 'react-native';

import { COLORS, SPACING } from '@/styles/theme';

export default StyleSheet.create({
  image: { ...StyleSheet.absoluteFillObject, backgroundColor: COLORS.page },
  closeButton: { alignSelf: 'flex-end', margin: SPACING.lg },
});

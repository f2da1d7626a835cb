import { StyleSheet } from 'react-native';

import { COLORS, SPACING } from '@/styles/theme';

export default StyleSheet.create({
  page: { flex: 1, backgroundColor: COLORS.page },
  fill: { flex: 1 },
  banners: { paddingHorizontal: SPACING.lg },
});

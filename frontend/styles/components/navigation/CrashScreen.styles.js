import { StyleSheet } from 'react-native';

import { COLORS, SIZES, SPACING } from '@/styles/theme';

export default StyleSheet.create({
  page: { flex: 1, alignItems: 'center', backgroundColor: COLORS.page },
  content: { width: '100%', maxWidth: SIZES.formWidth, padding: SPACING.lg },
  centered: { justifyContent: 'center' },
});

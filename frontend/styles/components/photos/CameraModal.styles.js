import { StyleSheet } from 'react-native';

import { COLORS, SPACING } from '@/styles/theme';

export default StyleSheet.create({
  container: { flex: 1, gap: SPACING.lg, padding: SPACING.lg, backgroundColor: COLORS.page },
  title: { flex: 1 },
});

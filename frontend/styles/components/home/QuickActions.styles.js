import { StyleSheet } from 'react-native';

import { SPACING } from '@/styles/theme';

export default StyleSheet.create({
  card: { flex: 1, alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.xxs, paddingVertical: SPACING.md },
});

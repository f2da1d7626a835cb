import { StyleSheet } from 'react-native';

import { SPACING } from '@/styles/theme';

export default StyleSheet.create({
  card: { flex: 1, alignItems: 'center', gap: SPACING.xs, paddingHorizontal: 0, paddingVertical: SPACING.md },
});

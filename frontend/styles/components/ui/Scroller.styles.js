import { StyleSheet } from 'react-native';

import { SPACING } from '@/styles/theme';

export default StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md },
});

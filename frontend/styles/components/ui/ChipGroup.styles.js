import { StyleSheet } from 'react-native';

import { SPACING } from '@/styles/theme';

export default StyleSheet.create({
  fill: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});

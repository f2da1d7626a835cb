import { StyleSheet } from 'react-native';

import { SPACING } from '@/styles/theme';

export default StyleSheet.create({
  spinner: { padding: SPACING.lg },
});

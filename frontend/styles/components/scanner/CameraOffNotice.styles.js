import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '@/styles/theme';

export default StyleSheet.create({
  notice: { flexGrow: 1, justifyContent: 'center' },
  message: { maxWidth: SIZES.messageWidth, textAlign: 'center' },
  actions: { marginTop: SPACING.xs },
});

import { StyleSheet } from 'react-native';

import { TYPOGRAPHY } from '@/styles/theme';

export default StyleSheet.create({
  input: { flex: 1 },
  text: { lineHeight: TYPOGRAPHY.body.lineHeight, fieldSizing: 'content' },
});

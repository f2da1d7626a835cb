import { StyleSheet } from 'react-native';

import { FONTS, SPACING, TYPOGRAPHY } from '@/styles/theme';

export default StyleSheet.create({
  card: { padding: SPACING.md },
  frame: { flex: 1, borderWidth: 0 },
  input: {
    paddingHorizontal: 0,
    paddingVertical: 0,
    fontFamily: FONTS.bold,
    fontSize: TYPOGRAPHY.heading.fontSize,
    textAlign: 'center',
  },
});

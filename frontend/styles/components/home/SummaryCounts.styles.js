import { StyleSheet } from 'react-native';

import { SPACING } from '@/styles/theme';

export default StyleSheet.create({
  card: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  text: { flexShrink: 1 },
});

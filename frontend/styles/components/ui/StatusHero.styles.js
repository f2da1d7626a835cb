import { StyleSheet } from 'react-native';

import { RADIUS, SIZES, SPACING } from '@/styles/theme';

export default StyleSheet.create({
  hero: {
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
    borderRadius: RADIUS.hero,
    borderWidth: SIZES.border,
    overflow: 'hidden',
  },
  fill: { flexGrow: 1, justifyContent: 'center' },
  compact: { gap: SPACING.xs, paddingVertical: SPACING.md },
  text: { alignSelf: 'stretch', textAlign: 'center' },
});

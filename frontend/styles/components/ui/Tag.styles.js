import { StyleSheet } from 'react-native';

import { RADIUS, SIZES, SPACING, TONES, TYPOGRAPHY } from '@/styles/theme';

export default StyleSheet.create({
  tag: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.tag,
    borderWidth: SIZES.border,
    borderColor: TONES.neutral.border,
    letterSpacing: TYPOGRAPHY.label.letterSpacing,
  },
});

import { StyleSheet } from 'react-native';

import { COLORS, RADIUS, SIZES, SPACING, TONES } from '@/styles/theme';

export default StyleSheet.create({
  bubble: {
    maxWidth: '82%',
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.button,
    borderWidth: SIZES.border,
    borderColor: COLORS.border,
  },
  resident: { alignSelf: 'flex-start', borderBottomLeftRadius: RADIUS.tag, backgroundColor: COLORS.raised },
  gate: { alignSelf: 'flex-end', borderBottomRightRadius: RADIUS.tag, backgroundColor: TONES.chat.color },
  sending: { borderColor: TONES.chat.border, backgroundColor: TONES.chat.glow },
  failed: { borderColor: TONES.danger.border, backgroundColor: TONES.danger.tint },
  photo: {
    width: SIZES.viewfinder,
    maxWidth: '100%',
    aspectRatio: 4 / 3,
    marginTop: SPACING.xs,
    borderRadius: RADIUS.input,
  },
});

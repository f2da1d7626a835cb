import { StyleSheet } from 'react-native';

import { COLORS, FONTS, RADIUS, SIZES, SPACING, TONES, TYPOGRAPHY } from '@/styles/theme';

export default StyleSheet.create({
  frame: {
    minHeight: SIZES.input,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.input,
    borderWidth: SIZES.border,
    borderColor: COLORS.inputBorder,
    backgroundColor: COLORS.card,
  },
  invalid: { borderColor: TONES.danger.color },
  // A locked picker keeps its value readable.
  opaque: { opacity: 1 },
  icon: { marginLeft: SPACING.md },
  text: { flex: 1, minWidth: 0, paddingHorizontal: SPACING.md },
  input: {
    alignSelf: 'stretch',
    paddingVertical: SPACING.md,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: COLORS.text,
    // The frame's border indicates focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { maxHeight: SIZES.input * 3, textAlignVertical: 'top' },
  action: { width: SIZES.touchTarget, height: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
  chevron: { marginRight: SPACING.md },
});

import { StyleSheet } from 'react-native';

import { COLORS, RADIUS, SIZES, SPACING } from '@/styles/theme';

export default StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: COLORS.scrim },
  backdrop: { position: 'absolute', inset: 0, outlineStyle: 'solid', outlineWidth: 0 },
  sheet: {
    width: '100%',
    maxWidth: SIZES.formWidth,
    flexShrink: 1,
    marginTop: SPACING.xxl,
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
    borderWidth: SIZES.border,
    borderBottomWidth: 0,
    borderColor: COLORS.inputBorder,
    backgroundColor: COLORS.tabBar,
  },
  content: { flexShrink: 1, padding: SPACING.lg },
  footer: { marginTop: SPACING.sm },
  fill: { flex: 1 },
});

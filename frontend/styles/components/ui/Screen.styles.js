import { StyleSheet } from 'react-native';

import { COLORS, SIZES, SPACING } from '@/styles/theme';

export default StyleSheet.create({
  screen: { flex: 1, paddingTop: SPACING.md, backgroundColor: COLORS.page },
  section: {
    width: '100%',
    alignSelf: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  readableWidth: { maxWidth: SIZES.formWidth },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  centered: { justifyContent: 'center' },
  footer: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs, backgroundColor: COLORS.page },
});

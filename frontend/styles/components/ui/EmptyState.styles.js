import { StyleSheet } from 'react-native';

import { RADIUS, SIZES, SPACING } from '@/styles/theme';

export default StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, padding: SPACING.xl },
  disc: { width: SIZES.disc, height: SIZES.disc, marginBottom: SPACING.sm, borderRadius: RADIUS.full },
  text: { maxWidth: SIZES.messageWidth, textAlign: 'center' },
  action: { marginTop: SPACING.md, paddingHorizontal: SPACING.lg },
});

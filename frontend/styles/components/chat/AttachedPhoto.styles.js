import { StyleSheet } from 'react-native';

import { COLORS, RADIUS, SIZES, SPACING } from '@/styles/theme';

export default StyleSheet.create({
  container: { padding: SPACING.sm, borderRadius: RADIUS.button, backgroundColor: COLORS.raised },
  thumbnail: { width: SIZES.touchTarget, height: SIZES.touchTarget, borderRadius: RADIUS.input },
  label: { flex: 1 },
});

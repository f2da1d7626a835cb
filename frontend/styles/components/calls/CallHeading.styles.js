import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/styles/theme';

export default StyleSheet.create({
  outerRing: { padding: SPACING.lg, borderRadius: RADIUS.full },
});

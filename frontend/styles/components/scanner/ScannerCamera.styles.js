import { StyleSheet } from 'react-native';

import { SPACING } from '@/styles/theme';

export default StyleSheet.create({
  controls: { position: 'absolute', top: SPACING.md, right: SPACING.md, zIndex: 1 },
});

import { StyleSheet } from 'react-native';

import { SPACING } from '@/styles/theme';

export default StyleSheet.create({
  controls: { paddingBottom: SPACING.xxl },
});

import { StyleSheet } from 'react-native';

import { SPACING } from '@/styles/theme';

export default StyleSheet.create({
  row: { paddingTop: SPACING.sm },
  day: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  loadOlder: { alignSelf: 'center' },
});

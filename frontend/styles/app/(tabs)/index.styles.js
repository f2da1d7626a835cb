import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '@/styles/theme';

export default StyleSheet.create({
  panes: { flex: 1 },
  scannerPane: { flex: 1 },
  activityPane: { width: '42%', minWidth: SIZES.messageWidth },
  sectionLabel: { marginTop: SPACING.sm },
});

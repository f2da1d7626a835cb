import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '@/styles/theme';

export default StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  scannerPane: { flex: 1 },
  rightPane: { width: '42%', minWidth: SIZES.listWidth },
  bottomPane: { height: '44%' },
  sectionLabel: { marginTop: SPACING.sm },
});

import { StyleSheet } from 'react-native';

import { SIZES } from '@/styles/theme';

export default StyleSheet.create({
  header: { minHeight: SIZES.touchTarget, alignContent: 'center' },
  stackTitle: { flex: 1 },
  tabTitle: { flexGrow: 1, flexShrink: 1 },
});

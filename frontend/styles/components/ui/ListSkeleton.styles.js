import { StyleSheet } from 'react-native';

import { COLORS, RADIUS, SIZES, SPACING } from '@/styles/theme';

export default StyleSheet.create({
  list: { flexShrink: 1, gap: SPACING.md, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center' },
  tile: { width: SIZES.iconTile, height: SIZES.iconTile, borderRadius: RADIUS.button, backgroundColor: COLORS.raised },
  line: { width: '80%', height: SPACING.md, borderRadius: RADIUS.tag, backgroundColor: COLORS.raised },
});

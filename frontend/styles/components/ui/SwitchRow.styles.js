import { StyleSheet } from 'react-native';

import { COLORS, ICON_SIZES, RADIUS, SIZES, SPACING, TONES } from '@/styles/theme';

export default StyleSheet.create({
  track: { width: SIZES.input, padding: SPACING.xs, borderRadius: RADIUS.full, backgroundColor: TONES.neutral.border },
  thumb: { width: ICON_SIZES.md, height: ICON_SIZES.md, borderRadius: RADIUS.full, backgroundColor: COLORS.text },
  checkedThumb: { alignSelf: 'flex-end', backgroundColor: COLORS.onAccent },
});

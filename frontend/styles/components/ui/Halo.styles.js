import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/styles/theme';

export default StyleSheet.create({
  ring: { alignSelf: 'center', padding: SPACING.md, borderRadius: RADIUS.full },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
});

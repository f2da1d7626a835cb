import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '@/styles/theme';

export default StyleSheet.create({
  header: { marginBottom: SPACING.xxl },
  logo: { width: SIZES.logo, height: SIZES.logo },
  compactLogo: { width: SIZES.disc, height: SIZES.disc },
});

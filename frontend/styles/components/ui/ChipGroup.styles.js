import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  fill: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});

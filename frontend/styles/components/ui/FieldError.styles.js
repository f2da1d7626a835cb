import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  message: { flex: 1 },
});

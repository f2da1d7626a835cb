import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  locked: { pointerEvents: 'none' },
});

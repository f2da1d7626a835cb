import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  timer: { fontVariant: ['tabular-nums'] },
});

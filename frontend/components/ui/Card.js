import { View } from 'react-native';

import { useTone } from '@/contexts/ToneContext';
import styles from '@/styles/components/ui/Card.styles';

import AppPressable from './AppPressable';

export default function Card({ selected, style, ...containerProps }) {
  const { color } = useTone();
  const Container = containerProps.onPress ? AppPressable : View;

  return <Container style={[styles.card, selected && { borderColor: color }, style]} {...containerProps} />;
}

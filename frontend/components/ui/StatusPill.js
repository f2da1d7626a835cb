import { View } from 'react-native';

import { useTone } from '@/contexts/ToneContext';
import styles from '@/styles/components/ui/StatusPill.styles';

import AppText from './AppText';

export default function StatusPill({ label, tone, style, ...viewProps }) {
  const { color, tint } = useTone(tone);

  return (
    <View style={[styles.pill, { backgroundColor: tint }, style]} {...viewProps}>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <AppText variant="pill" style={[styles.label, { color }]}>
        {label}
      </AppText>
    </View>
  );
}

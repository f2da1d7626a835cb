import { View } from 'react-native';

import { useTone } from '@/contexts/ToneContext';
import styles from '@/styles/components/ui/CountBadge.styles';

import AppText from './AppText';

const MAX_COUNT = 99;

export default function CountBadge({ count, tone, style, ...viewProps }) {
  const { color } = useTone(tone);
  if (!count) return null;

  return (
    <View style={[styles.badge, { backgroundColor: color }, style]} {...viewProps}>
      <AppText variant="pill" color="onAccent">
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </AppText>
    </View>
  );
}

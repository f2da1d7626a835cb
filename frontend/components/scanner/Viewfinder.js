import { ActivityIndicator, View } from 'react-native';

import AppText from '@/components/ui/AppText';
import { useTone } from '@/contexts/ToneContext';
import styles from '@/styles/components/scanner/Viewfinder.styles';

const CORNERS = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'];

export default function Viewfinder({ hint, busy }) {
  const { color } = useTone();

  return (
    <>
      <View style={styles.area}>
        <View style={styles.frame}>
          {CORNERS.map((corner) => (
            <View key={corner} style={[styles.corner, styles[corner], { borderColor: color }]} />
          ))}
          {busy && <ActivityIndicator aria-hidden size="large" color={color} />}
        </View>
      </View>
      {hint && (
        <AppText variant="secondaryStrong" style={styles.hint}>
          {hint}
        </AppText>
      )}
    </>
  );
}

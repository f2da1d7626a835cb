import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import styles from '@/styles/components/ui/ListSkeleton.styles';
import { DURATIONS, OPACITY } from '@/styles/theme';

import Card from './Card';
import Column from './Column';

const TITLE_WIDTHS = ['55%', '40%', '65%', '45%'];

export default function ListSkeleton() {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(OPACITY.disabled, { duration: DURATIONS.pulse }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('states.loading')} style={[styles.list, { opacity }]}>
      {TITLE_WIDTHS.map((width) => (
        <Card key={width} style={styles.row}>
          <View style={styles.tile} />
          <Column fill>
            <View style={[styles.line, { width }]} />
            <View style={styles.line} />
          </Column>
        </Card>
      ))}
    </Animated.View>
  );
}

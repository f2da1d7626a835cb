import Animated, { FadeIn } from 'react-native-reanimated';

import { useTone } from '@/contexts/ToneContext';
import styles from '@/styles/components/ui/Banner.styles';
import { DURATIONS } from '@/styles/theme';

import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import Column from './Column';
import Icon from './Icon';

export default function Banner({ tone, icon, title, message, onPress, action, ...viewProps }) {
  const { color, tint, border } = useTone(tone);

  return (
    <Animated.View role="alert" entering={FadeIn.duration(DURATIONS.transition)} {...viewProps}>
      <Card onPress={onPress} style={[styles.banner, { backgroundColor: tint, borderColor: border }]}>
        <Icon name={icon} size="lg" style={{ color }} />
        <Column fill gap="none">
          <AppText variant="secondaryStrong">{title}</AppText>
          {Boolean(message) && (
            <AppText variant="secondary" color="textSoft" numberOfLines={onPress ? 2 : undefined}>
              {message}
            </AppText>
          )}
        </Column>
        {action && <Button variant="tinted" size="compact" tone={tone} style={styles.action} {...action} />}
        {onPress && <Icon name="chevron-forward" style={{ color }} />}
      </Card>
    </Animated.View>
  );
}

import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCurrentToast } from '@/contexts/ToastContext';
import styles from '@/styles/components/ui/ToastHost.styles';
import { DURATIONS, TONES } from '@/styles/theme';

import AppText from './AppText';
import Icon from './Icon';

const ICON_BY_TONE = {
  brand: 'notifications',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

/** Draws the current toast over the header. Touches pass through it. */
export default function ToastHost() {
  const toast = useCurrentToast();
  const insets = useSafeAreaInsets();

  if (!toast) return null;
  return (
    <View style={[styles.host, { top: insets.top }]}>
      <Animated.View
        key={toast.message}
        role="status"
        entering={FadeInUp.duration(DURATIONS.transition)}
        style={[styles.toast, { borderColor: TONES[toast.tone].border }]}
      >
        <Icon name={ICON_BY_TONE[toast.tone]} size="lg" tone={toast.tone} />
        <AppText
          variant="secondaryStrong"
          numberOfLines={toast.tone === 'danger' ? undefined : 2}
          style={styles.message}
        >
          {toast.message}
        </AppText>
      </Animated.View>
    </View>
  );
}

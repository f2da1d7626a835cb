import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppPressable from '@/components/ui/AppPressable';
import AppText from '@/components/ui/AppText';
import Column from '@/components/ui/Column';
import IconButton from '@/components/ui/IconButton';
import KeyboardSpacer from '@/components/ui/KeyboardSpacer';
import Row from '@/components/ui/Row';
import Scroller from '@/components/ui/Scroller';
import { useIsPaused } from '@/hooks/realtime/useIsPaused';
import { useModalRegistration } from '@/stores/modalStore';
import styles from '@/styles/components/modals/SheetModal.styles';
import { DURATIONS, SPACING } from '@/styles/theme';

function Sheet({ title, onClose, footer, fill, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // An `entering` animation would mount the sheet hidden, and a hidden field cannot take the focus.
  const progress = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.value }));
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - progress.value) * SPACING.xxl }] }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATIONS.transition }));
  }, [progress]);

  return (
    <Animated.View style={[styles.scrim, { paddingTop: insets.top }, fadeStyle]}>
      <AppPressable aria-hidden role="none" tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      <Animated.View style={[styles.sheet, fill && styles.fill, { paddingBottom: insets.bottom }, slideStyle]}>
        <Column style={[styles.content, fill && styles.fill]}>
          <Row>
            <AppText role="heading" variant="heading" style={styles.fill}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
          </Row>
          {fill ? children : <Scroller>{children}</Scroller>}
          {footer && <Column style={styles.footer}>{footer}</Column>}
        </Column>
        <KeyboardSpacer offset={insets.bottom} />
      </Animated.View>
    </Animated.View>
  );
}

/** A bottom sheet. With `fill` it takes the full height and leaves scrolling to its children. */
export default function SheetModal({ visible, ...sheetProps }) {
  const isPaused = useIsPaused();
  // A native modal would be drawn above the Service Paused overlay.
  const isOpen = visible && !isPaused;
  useModalRegistration(isOpen);

  if (!isOpen) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={sheetProps.title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={sheetProps.onClose}
    >
      <Sheet {...sheetProps} />
    </Modal>
  );
}

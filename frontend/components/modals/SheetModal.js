import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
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
import { DURATIONS } from '@/styles/theme';

/** A bottom sheet. With `fill` it takes the full height and leaves scrolling to its children. */
export default function SheetModal({ visible, title, onClose, footer, fill, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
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
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <Animated.View
        entering={FadeIn.duration(DURATIONS.transition)}
        style={[styles.scrim, { paddingTop: insets.top }]}
      >
        <AppPressable aria-hidden role="none" tabIndex={-1} onPress={onClose} style={styles.backdrop} />
        <Animated.View
          entering={FadeInDown.duration(DURATIONS.transition)}
          style={[styles.sheet, fill && styles.fill, { paddingBottom: insets.bottom }]}
        >
          <Column style={[styles.content, fill && styles.fill]}>
            <Row>
              <AppText role="heading" variant="heading" style={styles.fill}>
                {title}
              </AppText>
              <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
            </Row>
            {fill ? children : <Scroller>{children}</Scroller>}
            {footer}
          </Column>
          <KeyboardSpacer offset={insets.bottom} />
        </Animated.View>
      </Animated.View>
    </Modal>
  );
}

import { Image } from 'expo-image';
import { Modal, StyleSheet, View } from 'react-native';

import IconButton from '@/components/ui/IconButton';
import { COLORS, SPACING } from '@/styles/theme';

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: COLORS.page },
  closeButton: { position: 'absolute', top: SPACING.lg, right: SPACING.lg },
});

export default function PhotoViewer({ source, onClose }) {
  return (
    <Modal aria-label="Photo viewer" onRequestClose={onClose}>
      <View style={styles.backdrop}>
        <Image
          source={source}
          accessibilityLabel="Full-screen photo"
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
        <IconButton icon="close" label="Close" style={styles.closeButton} onPress={onClose} />
      </View>
    </Modal>
  );
}

import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import IconButton from '@/components/ui/IconButton';
import styles from '@/styles/components/photos/PhotoViewerOverlay.styles';

/** The photo viewer's close button. Given a `source`, it also covers the viewer with that image, fitted to the window. */
export default function PhotoViewerOverlay({ source, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  return (
    <View style={[{ paddingTop: insets.top, paddingRight: insets.right }, source && { height }]}>
      {source && <Image source={source} cachePolicy="memory" contentFit="contain" style={styles.image} />}
      <IconButton icon="close" label={t('actions.close')} onPress={onClose} style={styles.closeButton} />
    </View>
  );
}

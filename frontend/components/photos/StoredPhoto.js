import { Image } from 'expo-image';
import { View } from 'react-native';

import Icon from '@/components/ui/Icon';
import { usePhotoSource } from '@/hooks/photos/usePhotoSource';
import { useIsOnline } from '@/hooks/sync/useIsOnline';
import styles from '@/styles/components/photos/StoredPhoto.styles';

/** Shows a photo from the device (`fileName`) or the server (`photoKey`). An icon stands in until it has loaded. */
export default function StoredPhoto({ photoKey, fileName, accessibilityLabel = '', contentFit = 'cover', style }) {
  const getPhotoSource = usePhotoSource();
  const isAvailable = useIsOnline() || Boolean(fileName);

  return (
    <View style={[styles.frame, style]}>
      <Icon name={isAvailable ? 'image-outline' : 'cloud-offline-outline'} size="lg" color="textSecondary" />
      <Image
        source={getPhotoSource({ photoKey, fileName })}
        // Clears the previous row's photo when a list reuses this view.
        recyclingKey={fileName ?? photoKey}
        // Photos of identity documents must not outlive the session in a disk cache.
        cachePolicy="memory"
        contentFit={contentFit}
        accessible={Boolean(accessibilityLabel)}
        accessibilityLabel={accessibilityLabel}
        style={styles.image}
      />
    </View>
  );
}

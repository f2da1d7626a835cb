import { Dimensions, useWindowDimensions } from 'react-native';
import ImageViewing from 'react-native-image-viewing';

import PhotoViewerOverlay from '@/components/photos/PhotoViewerOverlay';
import { COLORS } from '@/styles/theme';

// The library measures the window once, on import, and crops the image in a window of another size.
const INITIAL_WINDOW_WIDTH = Dimensions.get('window').width;

/** Shows the image `source` full screen. It zooms in the orientation in which the app started. */
export default function PhotoViewer({ source, onClose }) {
  const canZoom = useWindowDimensions().width === INITIAL_WINDOW_WIDTH;

  return (
    <ImageViewing
      visible
      images={[source]}
      imageIndex={0}
      backgroundColor={COLORS.page}
      HeaderComponent={() => <PhotoViewerOverlay source={canZoom ? null : source} onClose={onClose} />}
      onRequestClose={onClose}
    />
  );
}

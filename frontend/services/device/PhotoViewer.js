import ImageViewing from 'react-native-image-viewing';

import { COLORS } from '@/styles/theme';

/** Shows the image `source` full screen, with pinch to zoom. */
export default function PhotoViewer({ source, onClose }) {
  return (
    <ImageViewing visible images={[source]} imageIndex={0} backgroundColor={COLORS.page} onRequestClose={onClose} />
  );
}

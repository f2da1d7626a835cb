import { useState } from 'react';

import AppPressable from '@/components/ui/AppPressable';
import { useDevice } from '@/contexts/DeviceContext';
import { usePhotoSource } from '@/hooks/photos/usePhotoSource';
import { useIsPaused } from '@/hooks/realtime/useIsPaused';

import StoredPhoto from './StoredPhoto';

/** A thumbnail that opens the photo full screen. `label` names that action for screen readers. */
export default function ZoomablePhoto({ label, photoKey, fileName, style }) {
  const { PhotoViewer } = useDevice();
  const getPhotoSource = usePhotoSource();
  const isPaused = useIsPaused();
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  return (
    <>
      <AppPressable aria-label={label} onPress={() => setIsViewerOpen(true)}>
        <StoredPhoto photoKey={photoKey} fileName={fileName} style={style} />
      </AppPressable>
      {isViewerOpen && !isPaused && (
        <PhotoViewer source={getPhotoSource({ photoKey, fileName })} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}

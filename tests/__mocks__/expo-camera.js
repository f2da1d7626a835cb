import { useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

let isPermissionGranted = true;

/** Sets the permission for later renders. */
export function setCameraPermission(isGranted) {
  isPermissionGranted = isGranted;
}

export const takePictureAsync = jest.fn(async () => ({ uri: 'file:///cache/capture.jpg', width: 4032, height: 3024 }));

export function useCameraPermissions() {
  const [granted, setGranted] = useState(isPermissionGranted);
  const refreshPermission = async () => setGranted(isPermissionGranted);
  return [
    { granted, status: granted ? 'granted' : 'denied', canAskAgain: false },
    refreshPermission,
    refreshPermission,
  ];
}

export function CameraView({ ref, onCameraReady, ...cameraProps }) {
  useImperativeHandle(ref, () => ({ takePictureAsync }));

  useEffect(() => {
    onCameraReady?.();
  }, [onCameraReady]);

  return <View testID="camera" {...cameraProps} />;
}

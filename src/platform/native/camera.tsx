import { useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import type { CameraAdapter, ViewfinderProps } from '../camera';
import { convertPathToUri } from './fileSystem';

function Viewfinder({ ref, onUnavailable }: ViewfinderProps) {
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.QHD_4_3,
    containerFormat: 'jpeg',
  });

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        const { filePath } = await photoOutput.capturePhotoToFile(
          { enableShutterSound: false },
          {},
        );
        return convertPathToUri(filePath);
      },
    }),
    [photoOutput],
  );

  // With a position as `device`, a missing camera reaches `onError`.
  // `useCameraDevice` returns undefined both for that and while it loads.
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device="back"
      outputs={[photoOutput]}
      isActive
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onError={() => onUnavailable()}
    />
  );
}

export const camera: CameraAdapter = {
  async requestPermission() {
    return (
      VisionCamera.cameraPermissionStatus === 'authorized' ||
      VisionCamera.requestCameraPermission()
    );
  },
  Viewfinder,
};

import { useImperativeHandle, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { CameraAdapter, ViewfinderProps } from '../../src/platform/camera';
import { getPreviewSettings } from './previewSettings';
import { drawHenImage } from './sampleImage';

function Viewfinder({ ref }: ViewfinderProps) {
  const [uri] = useState(() => drawHenImage());
  useImperativeHandle(ref, () => ({ capturePhoto: async () => uri }));
  return <Image source={{ uri }} style={StyleSheet.absoluteFill} />;
}

export const browserCamera: CameraAdapter = {
  requestPermission: async () => !getPreviewSettings().isCameraDenied,
  Viewfinder,
};

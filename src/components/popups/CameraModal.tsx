import { useRef, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { usePlatform } from '../../context/PlatformContext';
import type { ViewfinderHandle } from '../../platform/camera';
import { colors, radii, spacing } from '../../theme';
import { Button } from '../buttons/Button';
import { Touchable } from '../buttons/Touchable';
import { Notice } from '../common/Notice';
import { DarkModal } from './DarkModal';

interface CameraModalProps {
  title: string;
  /** The caller takes ownership of the file. */
  onUse(temporaryUri: string): void;
  onClose(): void;
}

export function CameraModal({ title, onUse, onClose }: CameraModalProps) {
  const { camera, photoFiles } = usePlatform();
  const viewfinder = useRef<ViewfinderHandle>(null);
  const [capturedUri, setCapturedUri] = useState<string>();
  const [status, setStatus] = useState<
    'ready' | 'capturing' | 'failed' | 'unavailable'
  >('ready');

  async function capturePhoto(): Promise<void> {
    setStatus('capturing');
    try {
      setCapturedUri(await viewfinder.current?.capturePhoto());
      setStatus('ready');
    } catch {
      setStatus('failed');
    }
  }

  function discardCapture(): void {
    if (capturedUri !== undefined) {
      // The system also clears temporary files, so a failure here needs no message.
      photoFiles.removeTemporary(capturedUri).catch(() => {});
    }
    setCapturedUri(undefined);
  }

  function closeCamera(): void {
    discardCapture();
    onClose();
  }

  return (
    <DarkModal title={title} closeLabel="Close camera" onClose={closeCamera}>
      <View style={styles.frame}>
        <camera.Viewfinder
          ref={viewfinder}
          onUnavailable={() => setStatus('unavailable')}
        />
        {capturedUri !== undefined && (
          <Image
            source={{ uri: capturedUri }}
            aria-label="The photo you took"
            resizeMode="contain"
            style={[StyleSheet.absoluteFill, styles.capture]}
          />
        )}
      </View>
      {status === 'unavailable' && (
        <Notice message="The camera is not available. Close it and choose a photo from your library." />
      )}
      {status === 'failed' && (
        <Notice message="That photo did not come out. Try once more." />
      )}
      <View style={styles.controls}>
        {capturedUri === undefined ? (
          <Touchable
            aria-label="Shutter"
            disabled={status === 'capturing' || status === 'unavailable'}
            onPress={capturePhoto}
            style={styles.shutter}
          >
            <View style={styles.shutterCentre} />
          </Touchable>
        ) : (
          <>
            <Button
              label="Retake"
              variant="secondary"
              onPress={discardCapture}
              style={styles.choice}
            />
            <Button
              label="Use photo"
              onPress={() => onUse(capturedUri)}
              style={styles.choice}
            />
          </>
        )}
      </View>
    </DarkModal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', borderRadius: radii.card },
  capture: { backgroundColor: colors.viewfinder },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
    minHeight: 84,
  },
  shutter: {
    width: 76,
    height: 76,
    padding: spacing.xs,
    borderWidth: 4,
    borderColor: colors.onDark,
    borderRadius: radii.pill,
  },
  shutterCentre: {
    flex: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  choice: { flex: 1 },
});

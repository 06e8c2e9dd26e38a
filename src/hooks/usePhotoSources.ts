import { useState } from 'react';
import { usePlatform } from '../context/PlatformContext';

export type PhotoProblem =
  | 'cameraDenied'
  | 'bothDeclined'
  | 'libraryDenied'
  | 'unreadable';

export interface PhotoSources {
  problem: PhotoProblem | null;
  isCameraOpen: boolean;
  openCamera(): void;
  closeCamera(): void;
  acceptCapture(temporaryUri: string): void;
  openLibrary(): void;
}

/** Obtains an image from the camera or the library and hands it to `onImage`. */
export function usePhotoSources(
  onImage: (temporaryUri: string) => Promise<void>,
): PhotoSources {
  const { camera, photoLibrary } = usePlatform();
  const [problem, setProblem] = useState<PhotoProblem | null>(null);
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  async function openCamera(): Promise<void> {
    const isGranted = await camera.requestPermission().catch(() => false);
    setIsCameraOpen(isGranted);
    setProblem(isGranted ? null : 'cameraDenied');
  }

  async function openLibrary(): Promise<void> {
    const result = await photoLibrary.pickPhoto();
    if (result.status === 'picked') {
      setProblem(null);
      await onImage(result.temporaryUri);
    } else if (problem === 'cameraDenied' || problem === 'bothDeclined') {
      setProblem('bothDeclined');
    } else if (result.status === 'denied') {
      setProblem('libraryDenied');
    }
  }

  const reportUnreadable = (): void => setProblem('unreadable');

  return {
    problem,
    isCameraOpen,
    openCamera,
    closeCamera: () => setIsCameraOpen(false),
    acceptCapture(temporaryUri) {
      setIsCameraOpen(false);
      onImage(temporaryUri).catch(reportUnreadable);
    },
    openLibrary: () => openLibrary().catch(reportUnreadable),
  };
}

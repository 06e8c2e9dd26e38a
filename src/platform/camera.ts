import type { ComponentType, Ref } from 'react';

export interface ViewfinderHandle {
  /** Resolves to the URI of a temporary file. */
  capturePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  /** Called when the phone has no camera or the camera session fails. */
  onUnavailable(): void;
}

export interface CameraAdapter {
  /** Prompts if the system still allows a prompt. Resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** Fills its parent with the live camera image. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

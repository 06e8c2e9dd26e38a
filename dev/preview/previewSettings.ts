import type { BackupFailure } from '../standIns/memoryBackupApi';

const STORAGE_KEY = 'previewSettings';
const CHANGE_EVENT = 'previewSettingsChange';

export interface PreviewSettings {
  isCameraDenied: boolean;
  isLibraryDenied: boolean;
  isDatabaseUnavailable: boolean;
  networkFailure: BackupFailure | null;
  /** Added to the time of the app's clock. */
  clockOffsetMs: number;
  /** Applies after a reload. */
  fontScale: number;
}

const DEFAULTS: PreviewSettings = {
  isCameraDenied: false,
  isLibraryDenied: false,
  isDatabaseUnavailable: false,
  networkFailure: null,
  clockOffsetMs: 0,
  fontScale: 1,
};

export function getPreviewSettings(): PreviewSettings {
  return {
    ...DEFAULTS,
    ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
  };
}

export function updatePreviewSettings(changes: Partial<PreviewSettings>): void {
  localStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({ ...getPreviewSettings(), ...changes }),
  );
  window.dispatchEvent(new Event(CHANGE_EVENT));
}

export function subscribeToPreviewSettings(listener: () => void): () => void {
  window.addEventListener(CHANGE_EVENT, listener);
  return () => window.removeEventListener(CHANGE_EVENT, listener);
}

import { clear } from 'idb-keyval';
import type { AppPlatform } from '../../src/platform/appPlatform';
import { openServices } from '../../src/services/openServices';
import { buildLayerProfiles, DEMO_PROFILES } from '../demo/henProfiles';
import { insertDemoFlock } from '../demo/insertDemoFlock';
import { updatePreviewSettings, type PreviewSettings } from './previewSettings';
import { drawHenImage } from './sampleImage';

export interface DemoRequest {
  /** Replaces the eight demo hens with this many lifelong layers, without photos. */
  henCount?: number;
  yearCount?: number;
  /** Appended to each name, to try long names. */
  nameSuffix?: string;
}

/** What the panel and the browser tests can do. Data changes show after a reload. */
export interface PreviewActions {
  updateSettings(changes: Partial<PreviewSettings>): void;
  clearData(): Promise<void>;
  /** Replaces the journal. */
  loadDemoFlock(request?: DemoRequest): Promise<void>;
}

declare global {
  interface Window {
    preview: PreviewActions;
  }
}

export function createPreviewActions(platform: AppPlatform): PreviewActions {
  return {
    updateSettings: updatePreviewSettings,
    clearData: () => clear(),
    async loadDemoFlock({ henCount, yearCount = 3, nameSuffix = '' } = {}) {
      await clear();
      const profiles =
        henCount === undefined
          ? DEMO_PROFILES
          : buildLayerProfiles(henCount, yearCount);
      await insertDemoFlock(await openServices(platform), {
        profiles: profiles.map(profile => ({
          ...profile,
          name: (profile.name + nameSuffix).slice(0, 40).trim(),
        })),
        yearCount,
        createCombImage:
          henCount === undefined
            ? (hen, combColour) =>
                drawHenImage({ hen, combColour, isCloseUp: true })
            : undefined,
      });
    },
  };
}

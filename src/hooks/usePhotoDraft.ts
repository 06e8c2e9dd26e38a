import { useEffect, useRef, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import {
  createDraftPhoto,
  discardDraftPhoto,
  type PhotoChange,
} from '../services/photoService';

export interface PhotoDraft {
  /** The photo to show: the draft, else the stored one. */
  photoId: string | null;
  change: PhotoChange;
  isResizing: boolean;
  replace(temporaryUri: string): Promise<void>;
  remove(): void;
}

/** Holds a form's photo until it is saved. On unmount, the files of unsaved drafts are removed. */
export function usePhotoDraft(storedPhotoId: string | null): PhotoDraft {
  const context = useServices();
  const [change, setChange] = useState<PhotoChange>();
  const [isResizing, setIsResizing] = useState(false);
  const pendingDrafts = useRef<ReturnType<typeof createDraftPhoto>[]>(
    [],
  ).current;

  useEffect(
    () => () => {
      Promise.allSettled(
        pendingDrafts.map(async draft =>
          discardDraftPhoto(context, (await draft).id),
        ),
      );
    },
    [context, pendingDrafts],
  );

  return {
    photoId: change === undefined ? storedPhotoId : change?.id ?? null,
    change,
    isResizing,
    async replace(temporaryUri) {
      const draft = createDraftPhoto(context, temporaryUri);
      pendingDrafts.push(draft);
      setIsResizing(true);
      try {
        setChange(await draft);
      } finally {
        setIsResizing(false);
      }
    },
    remove: () => setChange(storedPhotoId === null ? undefined : null),
  };
}

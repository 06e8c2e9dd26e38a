import { skipToken, useQuery } from '@tanstack/react-query';
import { PHOTO_FILE_KEY } from '../context/queryClient';
import { useServices } from '../context/ServicesContext';
import { findPhotoUri } from '../services/photoService';

/** Returns undefined while loading, and null if there is no photo or its file is missing. */
export function usePhotoUri(photoId: string | null): string | null | undefined {
  const context = useServices();
  const { data, isError } = useQuery({
    queryKey: [PHOTO_FILE_KEY, photoId],
    queryFn:
      photoId === null ? skipToken : () => findPhotoUri(context, photoId),
  });
  return photoId === null || isError ? null : data;
}

import { toPhotoPath, type PhotoSize } from '@domain/photos';
import { useApiQuery, type ApiQuery } from '@/hooks/requests/useApiQuery';
import { useRuntime } from '@/hooks/runtime/useRuntime';
import { useStoreSelector } from '@/hooks/runtime/useStoreSelector';
import type { PhotoSource } from '@/platform/photos';
import { selectLocalPhotoIds } from '@/store/selectors/reports';

/** This device's file while the photo is unsent, and the server's copy afterwards. */
export function usePhotoSource(photoId: string, size: PhotoSize): ApiQuery<PhotoSource> {
  const { sessions } = useRuntime();
  const isLocal = useStoreSelector((state) => selectLocalPhotoIds(state).has(photoId));
  const loadSource = (): Promise<PhotoSource> => {
    const { loadRemotePhoto, outbox } = sessions.getSession();
    return isLocal
      ? outbox.photoFiles.loadSource(photoId)
      : loadRemotePhoto(`${toPhotoPath(photoId)}?size=${size}`);
  };
  return useApiQuery(['photo', photoId, isLocal ? 'local' : size], loadSource, {
    staleTime: Infinity,
  });
}

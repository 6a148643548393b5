import type { ImageSourcePropType } from 'react-native';

export type PhotoOrigin = 'camera' | 'library';

export type PhotoErrorCode = 'camera_unavailable' | 'permission_denied' | 'too_many' | 'unreadable';

/** A failure to add a photo that the member can act on. Each code has a translation. */
export class PhotoError extends Error {
  constructor(readonly code: PhotoErrorCode) {
    super(`Adding a photo failed with code ${code}`);
  }
}

export type PhotoSource = ImageSourcePropType;

export interface PhotoRequest {
  headers: Record<string, string>;
  uri: string;
}

export interface PickedPhoto {
  /** Stores a resized, upright JPEG without the original's metadata, where the system never purges it. */
  storeFile: (fileName: string) => Promise<void>;
}

export interface Photos {
  deleteFile: (fileName: string) => Promise<void>;
  hasCamera: boolean;
  listFileNames: () => Promise<string[]>;
  loadFileSource: (fileName: string) => Promise<PhotoSource>;
  /** Resolves with a source that shows the reply to a GET of `uri` with `headers`. */
  loadRemoteSource: (request: PhotoRequest) => Promise<PhotoSource>;
  /** Resolves empty if the member cancels. Not every system picker enforces `maxCount`. */
  pickPhotos: (origin: PhotoOrigin, maxCount: number) => Promise<PickedPhoto[]>;
  readFile: (fileName: string) => Promise<ArrayBuffer>;
}

import { HTTP_STATUS_BY_ERROR_CODE } from '@domain/errors';
import type { ApiClient } from '@/data/apiClient';
import { RequestError } from '@/data/requestError';
import { putPhoto } from '@/data/services/photos';
import type { Photos, PhotoSource, PickedPhoto } from '@/platform/photos';
import { selectLocalPhotoIds } from '@/store/selectors/reports';
import { outboxActions } from '@/store/slices/outbox';

import type { SessionContext } from '../sessionContext';

/** The files of one member's unsent photos. */
export class PhotoFiles {
  private isStopped = false;
  private readonly photos: Photos;

  constructor(private readonly context: SessionContext) {
    this.photos = context.platform.photos;
    context.addCleanup(() => {
      this.isStopped = true;
    });
  }

  async deleteAllPhotos(): Promise<void> {
    await this.deleteFiles(await this.listOwnFileNames());
  }

  /** Deletes the files that a killed process left unreferenced. Call it once all references are loaded. */
  async deleteOrphanPhotos(): Promise<void> {
    await this.deleteUnreferencedFiles(await this.listOwnFileNames());
  }

  loadSource(photoId: string): Promise<PhotoSource> {
    return this.photos.loadFileSource(this.getFileName(photoId));
  }

  /** Deletes those of `photoIds` that neither the draft nor an Outbox item still references. */
  releasePhotos(photoIds: readonly string[]): Promise<void> {
    return this.deleteUnreferencedFiles(photoIds.map((id) => this.getFileName(id)));
  }

  /** Resolves with the new photo's id. */
  async storePhoto(photo: PickedPhoto): Promise<string> {
    const photoId = this.context.platform.device.createUuid();
    await photo.storeFile(this.getFileName(photoId));
    return photoId;
  }

  async uploadPhoto(api: ApiClient, photoId: string): Promise<void> {
    const { store } = this.context;
    const bytes = await this.photos.readFile(this.getFileName(photoId)).catch(() => {
      // Counts as a refusal, because retrying cannot restore the file and the author must be told.
      throw new RequestError('invalid_photo', HTTP_STATUS_BY_ERROR_CODE.invalid_photo);
    });
    const reportProgress = (fraction: number): void => {
      store.dispatch(outboxActions.photoUploadChanged({ fraction, photoId }));
    };
    try {
      reportProgress(0);
      await putPhoto(api, photoId, bytes, reportProgress);
    } finally {
      store.dispatch(outboxActions.photoUploadChanged(null));
    }
  }

  /** Never rejects. The member's next session deletes a file that remains. */
  private async deleteFiles(fileNames: readonly string[]): Promise<void> {
    await Promise.allSettled(fileNames.map((fileName) => this.photos.deleteFile(fileName)));
  }

  private async deleteUnreferencedFiles(fileNames: readonly string[]): Promise<void> {
    // After a session expires, its references are still on disk but no longer in the store.
    if (!this.isStopped) {
      const photoIds = [...selectLocalPhotoIds(this.context.store.getState())];
      const referencedNames = new Set(photoIds.map((id) => this.getFileName(id)));
      await this.deleteFiles(fileNames.filter((fileName) => !referencedNames.has(fileName)));
    }
  }

  private getFileName(photoId: string): string {
    return `${this.context.memberId}_${photoId}.jpg`;
  }

  private async listOwnFileNames(): Promise<string[]> {
    const fileNames = await this.photos.listFileNames();
    return fileNames.filter((fileName) => fileName.startsWith(this.context.memberId));
  }
}

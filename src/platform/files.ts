export interface PickedFile {
  name: string;
  readBytes: () => Promise<ArrayBuffer>;
  /** Null if the system does not report it. */
  sizeBytes: null | number;
}

export interface Download {
  /** The reply to a request made with the session's API client and `responseType: 'arraybuffer'`. */
  bytes: ArrayBuffer;
  fileName: string;
  mimeType: string;
}

export interface Files {
  /** Resolves null if the member cancels. */
  pickFile: () => Promise<null | PickedFile>;
  /** A browser saves the file; a phone opens its save dialog. Resolves false if that is cancelled. */
  saveDownload: (download: Download) => Promise<boolean>;
}

import { PhotoError } from '@/platform/photos';

/** A device's photo picker and photo directory. `files` maps each file name to its bytes. */
export function createMemoryPhotos() {
  const files = new Map();
  let selection = [];

  const createPickedPhoto = (bytes) => ({
    storeFile: async (fileName) => {
      if (bytes === null) {
        throw new PhotoError('unreadable');
      }
      files.set(fileName, bytes);
    },
  });

  return {
    adapter: {
      deleteFile: async (fileName) => void files.delete(fileName),
      hasCamera: true,
      listFileNames: async () => [...files.keys()],
      loadFileSource: async (fileName) => ({ uri: `file:///${fileName}` }),
      loadRemoteSource: async (request) => request,
      pickPhotos: async () => selection.map(createPickedPhoto),
      readFile: async (fileName) => Uint8Array.from(files.get(fileName)).buffer,
    },
    files,
    /** Sets the buffers that the picker returns. Null stands for a file that cannot be decoded. */
    setSelection: (buffers) => {
      selection = buffers;
    },
  };
}

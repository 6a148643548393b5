import { MINUTE_MS } from '@domain/time';

import type { Files } from '../files';

/** Resolves with no files if the member cancels. */
export function openFileChooser(
  options: Partial<Pick<HTMLInputElement, 'accept' | 'capture' | 'multiple'>> = {},
): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { ...options, hidden: true, type: 'file' });
  // Safari fires no event on a detached input.
  document.body.append(input);
  return new Promise((resolve) => {
    const finishPicking = (): void => {
      input.remove();
      resolve([...(input.files ?? [])]);
    };
    input.addEventListener('change', finishPicking);
    input.addEventListener('cancel', finishPicking);
    input.click();
  });
}

export const browserFiles: Files = {
  pickFile: async () => {
    const [file] = await openFileChooser();
    return file
      ? { name: file.name, readBytes: () => file.arrayBuffer(), sizeBytes: file.size }
      : null;
  },
  saveDownload: ({ bytes, fileName, mimeType }) => {
    const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    Object.assign(document.createElement('a'), { download: fileName, href }).click();
    // The browser reads the URL after `click` has returned.
    setTimeout(() => {
      URL.revokeObjectURL(href);
    }, MINUTE_MS);
    return Promise.resolve(true);
  },
};

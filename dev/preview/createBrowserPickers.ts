import type { InMemoryFileStore } from '@dev/fakes/createInMemoryFileStore';

import type { PickedFile, Pickers, PickResult } from '@/platform/media';

function chooseBrowserFiles(accept: string, multiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
  return new Promise((resolve) => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

/** The browser's file chooser stands in for the camera, the photo library and Files. */
export function createBrowserPickers(files: InMemoryFileStore): Pickers {
  async function copyToCache(file: File): Promise<PickedFile> {
    const uri = files.getCacheUri(`picker/${crypto.randomUUID()}`);
    files.writeBytes(uri, new Uint8Array(await file.arrayBuffer()));
    return { uri, name: file.name, mimeType: file.type || null };
  }

  async function pickFiles(accept: string, allowsMultiple: boolean): Promise<PickResult> {
    const chosenFiles = await chooseBrowserFiles(accept, allowsMultiple);
    if (chosenFiles.length === 0) return { status: 'cancelled' };
    return { status: 'picked', files: await Promise.all(chosenFiles.map(copyToCache)) };
  }

  return {
    takePhoto: () => pickFiles('image/*', false),
    pickPhotos: ({ allowsMultiple }) => pickFiles('image/*', allowsMultiple),
    pickFiles: ({ allowsMultiple, mimeTypes = [] }) => pickFiles(mimeTypes.join(), allowsMultiple),
    getPendingPhotos: async () => [],
  };
}

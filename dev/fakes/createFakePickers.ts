import type { PickedFile, Pickers, PickResult } from '@/platform/media';

import type { InMemoryFileStore } from './createInMemoryFileStore';

type FileToPick = Omit<PickedFile, 'uri'> & { bytes: Uint8Array };

export type FakePickers = Pickers & {
  /** Sets what the next picker returns. With nothing queued, the user cancels. */
  queueResult(result: FileToPick[] | 'denied'): void;
  /** Sets the photos that arrived while Android had destroyed the activity. */
  setPendingPhotos(photos: FileToPick[]): void;
};

export function createFakePickers(files: InMemoryFileStore): FakePickers {
  const queuedResults: (FileToPick[] | 'denied')[] = [];
  const pendingPhotos: PickedFile[] = [];
  let copyCount = 0;

  function copyToCache({ bytes, ...details }: FileToPick): PickedFile {
    copyCount += 1;
    const uri = files.getCacheUri(`picker/${copyCount}`);
    files.writeBytes(uri, bytes);
    return { ...details, uri };
  }

  async function takeQueuedResult(): Promise<PickResult> {
    const result = queuedResults.shift();
    if (result === undefined) return { status: 'cancelled' };
    if (result === 'denied') return { status: 'denied' };
    return { status: 'picked', files: result.map(copyToCache) };
  }

  return {
    queueResult: (result) => void queuedResults.push(result),
    setPendingPhotos: (photos) => void pendingPhotos.push(...photos.map(copyToCache)),
    takePhoto: takeQueuedResult,
    pickPhotos: takeQueuedResult,
    pickFiles: takeQueuedResult,
    getPendingPhotos: async () => pendingPhotos.splice(0),
  };
}

import {
  type Checksums,
  CHECKSUMS_JSON_NAME,
  serializeChecksumsJson,
} from '@/lib/backup/checksumsJson';
import type { FileReadHandle, FileWriteHandle } from '@/platform/files';

import type { TrackProgress } from './createProgressTracker';
import { RandomAccessReader, ZipWriter } from './zipLibrary';

export type ArchiveSource = { path: string; sizeBytes: number; openHandle(): FileReadHandle };

export function createBytesSource(path: string, bytes: Uint8Array): ArchiveSource {
  const handle: FileReadHandle = {
    readBytes: async (offset, length) => bytes.slice(offset, offset + length),
    close: () => undefined,
  };
  return { path, sizeBytes: bytes.length, openHandle: () => handle };
}

/** Returns the CRC-32 of the entry. */
async function addEntry(
  zipWriter: ZipWriter<unknown>,
  { path, sizeBytes, openHandle }: ArchiveSource,
  trackProgress: TrackProgress,
): Promise<number> {
  const handle = openHandle();
  const reader = new RandomAccessReader(sizeBytes, async (offset, length) => {
    await trackProgress(length);
    return handle.readBytes(offset, length);
  });

  const { uncompressedSize, signature } = await zipWriter
    .add(path, reader)
    .finally(() => handle.close());
  if (uncompressedSize !== sizeBytes) {
    throw new Error(`read ${uncompressedSize} bytes from a source with sizeBytes ${sizeBytes}`);
  }
  return signature;
}

/** Writes `sources` and their checksums to `output` as a ZIP archive, one chunk at a time. */
export async function writeArchive(
  output: FileWriteHandle,
  sources: ArchiveSource[],
  trackProgress: TrackProgress,
): Promise<void> {
  const writable = new WritableStream<Uint8Array>({ write: (chunk) => output.appendBytes(chunk) });
  // Level 0 stores the bytes as they are: photos and PDFs are already compressed.
  const zipWriter = new ZipWriter(writable, { level: 0, dataDescriptorSignature: true });

  const checksums: Checksums = {};
  // Concurrent entries would make zip.js buffer them in a `Blob`.
  for (const source of sources) {
    checksums[source.path] = await addEntry(zipWriter, source, trackProgress);
  }

  const checksumsSource = createBytesSource(CHECKSUMS_JSON_NAME, serializeChecksumsJson(checksums));
  // The total of `trackProgress` counts only the bytes of `sources`.
  await addEntry(zipWriter, checksumsSource, () => trackProgress(0));
  await zipWriter.close();
}

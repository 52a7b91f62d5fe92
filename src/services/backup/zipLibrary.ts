// This entry point is plain JavaScript: it needs no Worker, WebAssembly or CompressionStream.
import { configure, Reader } from '@zip.js/zip.js/lib/zip-no-worker.js';

import type { FileReadHandle } from '@/platform/files';

export {
  type Entry,
  type FileEntry,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js/lib/zip-no-worker.js';

/** A chunk is inflated in one step and can grow a thousandfold, so its size bounds memory use. */
const CHUNK_SIZE_BYTES = 16 * 1024;

configure({ useWebWorkers: false, useCompressionStream: false, chunkSize: CHUNK_SIZE_BYTES });

/** Gives zip.js random access to `size` bytes, so that it never loads them into a `Blob`. */
export class RandomAccessReader extends Reader<void> {
  constructor(size: number, readBytes: FileReadHandle['readBytes']) {
    super();
    this.size = size;
    this.readUint8Array = readBytes;
  }
}

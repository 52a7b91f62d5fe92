import { fromByteArray } from 'base64-js';

import type { FileStore } from '@/platform/files';

export type InMemoryFileStore = FileStore & {
  freeSpaceBytes: number;
  readBytes(uri: string): Uint8Array<ArrayBuffer>;
  writeBytes(uri: string, bytes: Uint8Array): void;
  /** Returns the sorted paths of all files, relative to the private directory. */
  listPrivatePaths(): string[];
  /** Returns the sorted paths of all files, relative to the cache. */
  listCachePaths(): string[];
};

type InMemoryFileStoreOptions = {
  rootUri?: string;
  /** The content of each file, as the chunks in which it was written. */
  chunksByUri?: Map<string, Uint8Array[]>;
  /** Called after the file at `uri` is written, closed or deleted. */
  onChange?: (uri: string) => void;
};

function concatenateChunks(chunks: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(countBytes(chunks));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

function countBytes(chunks: Uint8Array[]): number {
  return chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0);
}

export function createInMemoryFileStore({
  rootUri = 'memory://rosemary',
  chunksByUri = new Map(),
  onChange,
}: InMemoryFileStoreOptions = {}): InMemoryFileStore {
  const privateUri = `${rootUri}/private`;
  const cacheUri = `${rootUri}/cache`;

  function readBytes(uri: string): Uint8Array<ArrayBuffer> {
    const chunks = chunksByUri.get(uri);
    if (!chunks) throw new Error(`no file exists at uri ${uri}`);
    return concatenateChunks(chunks);
  }

  function writeBytes(uri: string, bytes: Uint8Array): void {
    chunksByUri.set(uri, [bytes]);
    onChange?.(uri);
  }

  async function deleteFile(uri: string): Promise<void> {
    chunksByUri.delete(uri);
    onChange?.(uri);
  }

  function listPaths(directoryUri: string): string[] {
    const prefix = `${directoryUri}/`;
    return [...chunksByUri.keys()]
      .filter((uri) => uri.startsWith(prefix))
      .map((uri) => uri.slice(prefix.length))
      .sort();
  }

  const fileStore: InMemoryFileStore = {
    freeSpaceBytes: 8 * 1024 ** 3,
    readBytes,
    writeBytes,
    deleteFile,
    listPrivatePaths: () => listPaths(privateUri),
    listCachePaths: () => listPaths(cacheUri),
    getPrivateUri: (relativePath) => `${privateUri}/${relativePath}`,
    getCacheUri: (relativePath) => `${cacheUri}/${relativePath}`,
    getImageSource(uri) {
      const base64 = chunksByUri.has(uri) ? fromByteArray(readBytes(uri)) : '';
      return { uri: `data:image/jpeg;base64,${base64}` };
    },
    getSizeBytes(uri) {
      const chunks = chunksByUri.get(uri);
      return chunks ? countBytes(chunks) : null;
    },
    getFreeSpaceBytes: () => fileStore.freeSpaceBytes,
    listFileNames: (directoryUri) => listPaths(directoryUri).filter((path) => !path.includes('/')),
    copyFile: async (sourceUri, destinationUri) => writeBytes(destinationUri, readBytes(sourceUri)),
    readBase64: async (uri) => fromByteArray(readBytes(uri)),
    writeText: async (uri, text) => writeBytes(uri, new TextEncoder().encode(text)),
    openForReading(uri) {
      const bytes = readBytes(uri);
      return {
        readBytes: async (offset, length) => bytes.slice(offset, offset + length),
        close: () => undefined,
      };
    },
    openForWriting(uri) {
      const chunks: Uint8Array[] = [];
      chunksByUri.set(uri, chunks);
      return {
        async appendBytes(bytes) {
          chunks.push(new Uint8Array(bytes));
        },
        close: () => onChange?.(uri),
      };
    },
    async clearCache() {
      for (const path of listPaths(cacheUri)) await deleteFile(`${cacheUri}/${path}`);
    },
  };
  return fileStore;
}

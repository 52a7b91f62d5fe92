import { createInMemoryFileStore } from '@dev/fakes/createInMemoryFileStore';
import { openSqlJs } from '@dev/fakes/openSqlJs';
import { GENERATED_FILE_SIZE_BYTES } from '@dev/sampleData/generated/generateDocument';
import { createSamplePdf, drawThumbnail } from '@dev/sampleData/sampleFiles';
import { fromByteArray } from 'base64-js';
import { drizzle } from 'drizzle-orm/sql-js';

import { createBrowserPickers } from './createBrowserPickers';
import { createBrowserSharing } from './createBrowserSharing';
import type { PreviewStorage } from './openPreviewStorage';

function padFile(bytes: Uint8Array): Uint8Array<ArrayBuffer> {
  const paddedBytes = new Uint8Array(GENERATED_FILE_SIZE_BYTES);
  paddedBytes.set(bytes);
  return paddedBytes;
}

/**
 * Loads the plan that `npm run bench` serves as `planName`. It saves nothing, and work that a phone
 * does in native code, such as encoding an image, takes no time.
 */
export async function openBenchmarkStorage(planName: string): Promise<PreviewStorage> {
  const databaseResponse = await fetch(`/plans/${planName}/database`);
  const pathsResponse = await fetch(`/plans/${planName}/paths`);
  const sqlite = await openSqlJs(new Uint8Array(await databaseResponse.arrayBuffer()));
  const filePaths: string[] = await pathsResponse.json();

  const pdfBytes = padFile(createSamplePdf('Letter'));
  const jpegBytes = padFile(await drawThumbnail());
  const jpegBase64 = fromByteArray(jpegBytes);
  const jpegSource = { uri: URL.createObjectURL(new Blob([jpegBytes])) };

  const chunksByUri = new Map<string, Uint8Array[]>();
  const files = {
    ...createInMemoryFileStore({ chunksByUri }),
    getImageSource: () => jpegSource,
    readBase64: async () => jpegBase64,
  };
  for (const path of filePaths) {
    files.writeBytes(files.getPrivateUri(path), path.endsWith('.pdf') ? pdfBytes : jpegBytes);
  }
  const sharedFile = { uri: 'memory://shared', name: 'Shared file', mimeType: null };

  async function encodeJpeg(): Promise<string> {
    const uri = files.getCacheUri(crypto.randomUUID());
    files.writeBytes(uri, jpegBytes);
    return uri;
  }

  /** Keeps the file for the next pick, and sets the attribute that the benchmark waits for. */
  async function shareFile(uri: string, mimeType: string): Promise<void> {
    chunksByUri.set(sharedFile.uri, chunksByUri.get(uri) ?? []);
    document.body.dataset.sharedType = mimeType;
  }

  return {
    database: drizzle(sqlite),
    files,
    isNew: false,
    adapters: {
      images: { encodeJpeg },
      sharing: { ...createBrowserSharing(files), shareFile },
      pickers: {
        ...createBrowserPickers(files),
        pickFiles: async () => ({ status: 'picked', files: [sharedFile] }),
      },
    },
  };
}

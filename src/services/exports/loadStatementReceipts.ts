import type { Ledger } from '@/lib/expenses/ledger';
import { getNumberedEntries } from '@/lib/exports/getNumberedEntries';
import type { StatementReceipt } from '@/lib/exports/renderStatementHtml';
import { getExtension, PDF_TYPE } from '@/lib/files/fileTypes';
import type { JpegOptions } from '@/platform/media';
import type { PlatformAdapters } from '@/platform/PlatformAdapters';

/** About 150 pixels an inch at the printed size. */
const PHOTO_OPTIONS: JpegOptions = { maxLongEdge: 1100, quality: 0.6 };

/** Bounds memory, because the printing web view takes every photo in one string. */
export const MAX_PHOTO_COUNT = 150;

export type ReceiptLoadOptions = {
  /** Aborting stops before the next photo. */
  signal?: AbortSignal;
  /** Receives the fraction loaded, from 0 to 1. */
  onProgress?: (loadedFraction: number) => void;
};

/** Returns null when the file at `receiptPath` is missing or is not a decodable image. */
async function readScaledPhoto(
  { files, images }: PlatformAdapters,
  receiptPath: string,
): Promise<string | null> {
  const scaledUri = await images
    .encodeJpeg(files.getPrivateUri(receiptPath), PHOTO_OPTIONS)
    .catch(() => null);
  if (scaledUri === null) return null;
  try {
    return await files.readBase64(scaledUri);
  } finally {
    await files.deleteFile(scaledUri);
  }
}

/** Returns a result for every receipt of `ledger`. Only one full-size photo is decoded at a time. */
export async function loadStatementReceipts(
  platform: PlatformAdapters,
  ledger: Ledger,
  { signal, onProgress }: ReceiptLoadOptions,
): Promise<StatementReceipt[]> {
  const receiptCount = ledger.entries.filter((entry) => entry.receiptPath !== null).length;
  const receipts: StatementReceipt[] = [];
  let photoCount = 0;

  for (const entry of getNumberedEntries(ledger)) {
    if (signal?.aborted) break;
    if (entry.receiptPath === null) continue;

    if (getExtension(entry.receiptPath) === PDF_TYPE.extension) {
      receipts.push({ entry, omissionReason: 'pdf' });
    } else if (photoCount === MAX_PHOTO_COUNT) {
      receipts.push({ entry, omissionReason: 'over_limit' });
    } else {
      const jpegBase64 = await readScaledPhoto(platform, entry.receiptPath);
      receipts.push(jpegBase64 ? { entry, jpegBase64 } : { entry, omissionReason: 'unreadable' });
      photoCount += 1;
    }
    onProgress?.(receipts.length / receiptCount);
  }
  return receipts;
}

import { getExtension } from '@/lib/files/fileTypes';
import type { PrivateDirectory } from '@/lib/files/privatePaths';
import { toSafeFileName } from '@/lib/text/toSafeFileName';

import type { PlanRecords } from './planRecords';

const NUMBER_DIGIT_COUNT = 3;

export type AttachmentReference = { directory: PrivateDirectory; path: string; title: string };

/** Returns `records` with each document, thumbnail and receipt path replaced by `mapPath`. */
export function mapAttachmentPaths(
  records: PlanRecords,
  mapPath: (reference: AttachmentReference) => string,
): PlanRecords {
  const vendorNamesById = new Map<string | null, string>(
    records.vendors.map(({ id, name }) => [id, name]),
  );

  const documents = records.documents.map((document) => {
    const { title, localPath, thumbnailPath } = document;
    return {
      ...document,
      localPath: mapPath({ directory: 'documents', path: localPath, title }),
      thumbnailPath:
        thumbnailPath === null
          ? null
          : mapPath({ directory: 'thumbnails', path: thumbnailPath, title }),
    };
  });
  const expenses = records.expenses.map((expense) => {
    const { receiptPath: path, date, payee, vendorId } = expense;
    if (path === null) return expense;
    const title = `${date} ${payee ?? vendorNamesById.get(vendorId) ?? 'Receipt'}`;
    return { ...expense, receiptPath: mapPath({ directory: 'receipts', path, title }) };
  });
  return { ...records, documents, expenses };
}

/** Returns a path such as `documents/001 Will.pdf`. `fileNumber` is unique within `directory`. */
export function createArchivePath(
  { directory, path, title }: AttachmentReference,
  fileNumber: number,
): string {
  const numberText = String(fileNumber).padStart(NUMBER_DIGIT_COUNT, '0');
  return `${directory}/${numberText} ${toSafeFileName(title, getExtension(path))}`;
}

/**
 * Returns the directory and number of `archivePath`, such as `documents/001`, or null when it is
 * not an attachment's path. The title is left out because ZIP tools re-encode non-ASCII names.
 */
export function getAttachmentKey(archivePath: string): string | null {
  return /^((?:documents|receipts|thumbnails)\/\d+) /.exec(archivePath)?.[1] ?? null;
}

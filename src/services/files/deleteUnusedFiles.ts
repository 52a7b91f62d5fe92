import { PRIVATE_DIRECTORIES } from '@/lib/files/privatePaths';
import { listUsedFilePaths } from '@/storage/filePaths';

import type { ServiceContext } from '../ServiceContext';
import { uncommittedPaths } from './uncommittedPaths';

/**
 * Deletes the private files that no row of any plan uses, except those of a running
 * `commitWithFiles`. Attempts every deletion, and rejects if one of them fails.
 */
export async function deleteUnusedFiles({ platform, database }: ServiceContext): Promise<void> {
  const { files } = platform;
  // No `await` may separate these reads, or a commit could land between them.
  const usedPaths = new Set(listUsedFilePaths(database));
  const unusedPaths = PRIVATE_DIRECTORIES.flatMap((directory) =>
    files.listFileNames(files.getPrivateUri(directory)).map((name) => `${directory}/${name}`),
  ).filter((path) => !usedPaths.has(path) && !uncommittedPaths.has(path));

  await Promise.all(unusedPaths.map((path) => files.deleteFile(files.getPrivateUri(path))));
}

/** Never rejects. Resolves false when a file could not be deleted; the next launch tries again. */
export async function deleteUnusedAndCachedFiles(context: ServiceContext): Promise<boolean> {
  const deletions = await Promise.allSettled([
    deleteUnusedFiles(context),
    context.platform.files.clearCache(),
  ]);
  return deletions.every(({ status }) => status === 'fulfilled');
}

import type { PrivateDirectory } from '@/lib/files/privatePaths';

import type { ServiceContext } from '../ServiceContext';
import { deleteUnusedFiles } from './deleteUnusedFiles';
import { uncommittedPaths } from './uncommittedPaths';

/** Both functions return a generated path, relative to the private directory, to store in a row. */
export type FileStaging = {
  copyFile(
    directory: PrivateDirectory,
    source: { uri: string; extension: string },
  ): Promise<string>;
  /** For a file that the caller writes itself. `extension` is lowercase ASCII with no dot. */
  reservePath(directory: PrivateDirectory, extension: string): string;
};

/**
 * Runs `stageAndCommitFiles`, which stages files and then, as its last step, runs one transaction.
 * If it fails, the staged files are deleted, so no row lacks its file and no file lacks its row.
 */
export async function commitWithFiles<Result>(
  context: ServiceContext,
  stageAndCommitFiles: (staging: FileStaging) => Promise<Result>,
): Promise<Result> {
  const { files, generateId } = context.platform;
  const stagedPaths: string[] = [];

  const staging: FileStaging = {
    reservePath(directory, extension) {
      const path = `${directory}/${generateId()}.${extension}`;
      stagedPaths.push(path);
      uncommittedPaths.add(path);
      return path;
    },
    async copyFile(directory, { uri, extension }) {
      const path = staging.reservePath(directory, extension);
      await files.copyFile(uri, files.getPrivateUri(path));
      return path;
    },
  };

  function releasePaths(): void {
    for (const path of stagedPaths) uncommittedPaths.delete(path);
  }

  try {
    return await stageAndCommitFiles(staging).finally(releasePaths);
  } catch (error) {
    // The rows decide what is deleted, because `error` may have been thrown after the commit.
    await deleteUnusedFiles(context).catch(() => undefined);
    throw error;
  }
}

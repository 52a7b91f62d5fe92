import type { ServiceContext } from '../ServiceContext';
import { getNamedCopyDirectory } from './shareNamedCopy';

// No function here rejects: the clean-up at the next launch removes a file that was not deleted.

export async function deleteTemporaryFile(
  { platform }: ServiceContext,
  uri: string,
): Promise<void> {
  await platform.files.deleteFile(uri).catch(() => undefined);
}

/** Deletes the files in `directoryPath`, which is relative to the cache. */
export async function clearCacheDirectory(
  { platform: { files } }: ServiceContext,
  directoryPath: string,
): Promise<void> {
  try {
    for (const fileName of files.listFileNames(files.getCacheUri(directoryPath))) {
      await files.deleteFile(files.getCacheUri(`${directoryPath}/${fileName}`));
    }
  } catch {
    // The next launch clears the whole cache.
  }
}

/**
 * Deletes the files at `relativePaths` and their named copies, skipping nulls. Call it after the
 * commit that removed their rows.
 */
export async function deletePrivateFiles(
  context: ServiceContext,
  relativePaths: (string | null)[],
): Promise<void> {
  const { files } = context.platform;
  await Promise.allSettled(
    relativePaths
      .filter((path) => path !== null)
      .flatMap((path) => [
        files.deleteFile(files.getPrivateUri(path)),
        clearCacheDirectory(context, getNamedCopyDirectory(path)),
      ]),
  );
}

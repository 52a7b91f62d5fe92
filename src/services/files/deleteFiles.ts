import type { ServiceContext } from '../ServiceContext';

/** Never rejects: the clean-up at the next launch removes a file that could not be deleted. */
export async function deleteTemporaryFile(
  { platform }: ServiceContext,
  uri: string,
): Promise<void> {
  await platform.files.deleteFile(uri).catch(() => undefined);
}

/**
 * Deletes the files at `relativePaths`, skipping nulls. Call it after the commit that removed their
 * rows. Never rejects: the clean-up at the next launch removes a file that could not be deleted.
 */
export async function deletePrivateFiles(
  { platform: { files } }: ServiceContext,
  relativePaths: (string | null)[],
): Promise<void> {
  await Promise.allSettled(
    relativePaths
      .filter((path) => path !== null)
      .map((path) => files.deleteFile(files.getPrivateUri(path))),
  );
}

import { type FileHandle, open } from 'node:fs/promises';

/** Node does not export the FileHandle class. */
export async function getFileHandlePrototype(): Promise<FileHandle> {
  const handle = await open(__filename);
  await handle.close();
  return Object.getPrototypeOf(handle);
}

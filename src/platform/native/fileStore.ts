import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStore } from '../files';
import { clearCache } from './clearCache';
import { getCacheUri, getPrivateUri } from './fileUris';

function createParentDirectory(uri: string): void {
  // `File.parentDirectory` would undo the escaping of `uri`.
  new Directory(uri, '..').create({ intermediates: true, idempotent: true });
}

function createEmptyFile(uri: string): File {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

export const fileStore: FileStore = {
  getPrivateUri,
  getCacheUri,
  clearCache,
  getImageSource: (uri) => ({ uri }),
  getSizeBytes(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },
  // iOS reports null when it cannot read the volume's attributes, which must not block a write.
  getFreeSpaceBytes: () => Paths.availableDiskSpace ?? Infinity,
  listFileNames(directoryUri) {
    const directory = new Directory(directoryUri);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => file.name);
  },
  async copyFile(sourceUri, destinationUri) {
    createParentDirectory(destinationUri);
    await new File(sourceUri).copy(new File(destinationUri), { overwrite: true });
  },
  async deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
  readBase64: async (uri) => new File(uri).base64(),
  writeText: async (uri, text) => createEmptyFile(uri).write(text),
  openForReading(uri) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    return {
      async readBytes(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: () => handle.close(),
    };
  },
  openForWriting(uri) {
    const handle = createEmptyFile(uri).open(FileMode.WriteOnly);
    return {
      appendBytes: async (bytes) => handle.writeBytes(bytes),
      close: () => handle.close(),
    };
  },
};

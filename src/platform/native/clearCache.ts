import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Platform } from 'react-native';

import { getCacheDirectory } from './fileUris';

/** The directories of the cache in which Expo's modules leave copies of the user's files. */
const LIBRARY_DIRECTORY_NAMES = [
  'DocumentPicker',
  'ImagePicker',
  'ImageManipulator',
  'Print',
  'uploads',
];

async function deleteDirectory(directory: Directory): Promise<void> {
  if (directory.exists) directory.delete();
}

/** Deletes the copies that the iOS document picker makes in `tmp/<bundle identifier>-Inbox`. */
export async function clearDocumentInbox(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  const temporaryDirectory = new Directory(Paths.document.parentDirectory, 'tmp');
  if (!temporaryDirectory.exists) return;
  for (const entry of temporaryDirectory.list()) {
    if (entry instanceof Directory && entry.name.endsWith('-Inbox')) {
      for (const pickedCopy of entry.list()) pickedCopy.delete();
    }
  }
}

/** Attempts every deletion even when one of them fails. */
export async function clearCache(): Promise<void> {
  await Promise.all([
    deleteDirectory(getCacheDirectory()),
    ...LIBRARY_DIRECTORY_NAMES.map((name) => deleteDirectory(new Directory(Paths.cache, name))),
    clearDocumentInbox(),
    Image.clearDiskCache(),
    Image.clearMemoryCache(),
  ]);
}

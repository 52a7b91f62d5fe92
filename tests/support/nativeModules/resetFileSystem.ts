import { Paths } from 'expo-file-system';

/** Empties the in-memory file system that expo-file-system ships for Jest. */
export function resetFileSystem() {
  for (const directory of [Paths.document, Paths.cache]) {
    directory.create({ intermediates: true, overwrite: true });
  }
}

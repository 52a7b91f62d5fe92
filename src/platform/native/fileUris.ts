import { Directory, Paths } from 'expo-file-system';

/** Holds the database and the private files. */
export function getDataDirectory(): Directory {
  return new Directory(Paths.document, 'rosemary');
}

/** The app's own part of the cache, where Expo also keeps fonts and other assets. */
export function getCacheDirectory(): Directory {
  return new Directory(Paths.cache, 'rosemary');
}

/** `Paths.join` leaves `[`, `]` and `|` unescaped, and Android's URI parser throws on them. */
function joinUri(directory: Directory, relativePath: string): string {
  const encodedSegments = relativePath.split('/').map(encodeURIComponent);
  return [directory.uri.replace(/\/$/, ''), ...encodedSegments].join('/');
}

export function getPrivateUri(relativePath: string): string {
  return joinUri(getDataDirectory(), `files/${relativePath}`);
}

export function getCacheUri(relativePath: string): string {
  return joinUri(getCacheDirectory(), relativePath);
}

/** Returns the unescaped file system path of a `file:` URI. */
export function getFilePath(uri: string): string {
  return decodeURIComponent(new URL(uri).pathname);
}

export type FileReadHandle = {
  /** Returns up to `length` bytes from `offset`, fewer at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  close(): void;
};

export type FileWriteHandle = {
  appendBytes(bytes: Uint8Array): Promise<void>;
  close(): void;
};

/**
 * Files on the device, addressed by URI. A method that writes creates the parent directories and
 * replaces an existing file. Never store a URI: the private directory moves on an iOS update.
 */
export type FileStore = {
  /** Returns the URI of `relativePath` in the directory that the system never purges. */
  getPrivateUri(relativePath: string): string;
  /** Returns the URI of `relativePath` in the cache. Segments may hold any legal file name. */
  getCacheUri(relativePath: string): string;
  /** Returns the `source` with which an image component shows the file at `uri`. */
  getImageSource(uri: string): { uri: string };
  /** Returns null when no readable file exists at `uri`. */
  getSizeBytes(uri: string): number | null;
  getFreeSpaceBytes(): number;
  /** Returns the names of the files in `directoryUri`, or none when it does not exist. */
  listFileNames(directoryUri: string): string[];
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Does nothing when no file exists at `uri`. */
  deleteFile(uri: string): Promise<void>;
  readBase64(uri: string): Promise<string>;
  /** Writes `text` as UTF-8. */
  writeText(uri: string, text: string): Promise<void>;
  openForReading(uri: string): FileReadHandle;
  openForWriting(uri: string): FileWriteHandle;
  /** Deletes the app's temporary files and those that pickers, images and printing leave. */
  clearCache(): Promise<void>;
};

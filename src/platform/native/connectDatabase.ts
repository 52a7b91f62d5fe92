import { drizzle } from 'drizzle-orm/expo-sqlite';
import { type Directory, File } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import type { Database } from '../PlatformAdapters';
import { createFinalizingClient } from './createFinalizingClient';
import { getDataDirectory, getFilePath } from './fileUris';

const DATABASE_FILE_NAME = 'rosemary.db';

async function excludeFromICloudBackup(dataDirectory: Directory): Promise<void> {
  try {
    // Unlike the library's other functions, this one takes a percent-encoded path.
    await BlobUtil.ios.excludeFromBackupKey(new URL(dataDirectory.uri).pathname);
  } catch (error) {
    // The flag persists and is set before the database is created, so an existing plan still opens.
    if (!new File(dataDirectory, DATABASE_FILE_NAME).exists) throw error;
  }
}

export async function connectDatabase(): Promise<Database> {
  const dataDirectory = getDataDirectory();
  dataDirectory.create({ intermediates: true, idempotent: true });
  if (Platform.OS === 'ios') await excludeFromICloudBackup(dataDirectory);

  // By default a second call shares the first one's connection, with its pragmas and any fault.
  const connection = await openDatabaseAsync(
    DATABASE_FILE_NAME,
    { useNewConnection: true },
    getFilePath(dataDirectory.uri),
  );
  return drizzle(createFinalizingClient(connection));
}

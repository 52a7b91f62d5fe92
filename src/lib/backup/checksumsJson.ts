import * as v from 'valibot';

import { createDamagedBackupError } from './backupErrors';

/** A ZIP tool computes new checksums, so only this entry reveals a file changed while unzipped. */
export const CHECKSUMS_JSON_NAME = 'checksums.json';

/** The CRC-32 of each file when the backup was written, by its path in the archive. */
export type Checksums = Record<string, number>;

const checksumsSchema = v.pipe(v.string(), v.parseJson(), v.record(v.string(), v.number()));

export function serializeChecksumsJson(checksums: Checksums): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(checksums, null, 2));
}

export function parseChecksumsJson(text: string): Checksums {
  const checksums = v.safeParse(checksumsSchema, text, { abortEarly: true });
  if (!checksums.success) throw createDamagedBackupError();
  return checksums.output;
}

import {
  access,
  constants,
  mkdir,
  open,
  readdir,
  rename,
  rm,
  stat,
  unlink,
} from 'node:fs/promises';
import { basename, join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { DiskFullError } from '../errors';
import { isObjectName, type ObjectStore } from './ObjectStore';

const TEMPORARY_SUFFIX = '.tmp';

// Larger buffers need fewer system calls, but each slow connection holds several of them.
const READ_SIZE_BYTES = 512 * 1024;
const WRITE_BUFFER_BYTES = 2 * 1024 * 1024;

function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return codes.includes((error as NodeJS.ErrnoException).code ?? '');
}

function ignoreMissingFile(error: unknown): null {
  if (hasErrorCode(error, 'ENOENT')) return null;
  throw error;
}

function isTemporaryName(name: string): boolean {
  return name.endsWith(TEMPORARY_SUFFIX) && isObjectName(basename(name, TEMPORARY_SUFFIX));
}

/** Makes a rename or an unlink in `directory` survive a power failure. */
async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Stores each object as a file in `directory`, which no other running server may use. */
export async function openDirectoryStore(directory: string): Promise<ObjectStore> {
  await mkdir(directory, { recursive: true, mode: 0o700 });
  await access(directory, constants.R_OK | constants.W_OK);
  for (const name of (await readdir(directory)).filter(isTemporaryName)) {
    await rm(join(directory, name));
  }

  return {
    async writeObject(name, content) {
      const path = join(directory, name);
      const temporaryPath = path + TEMPORARY_SUFFIX;
      try {
        const file = await open(temporaryPath, 'wx', 0o600);
        // `flush` calls fsync before the stream closes the file.
        await pipeline(
          content,
          file.createWriteStream({ flush: true, highWaterMark: WRITE_BUFFER_BYTES }),
        );
        await rename(temporaryPath, path);
        await syncDirectory(directory);
      } catch (error) {
        await rm(temporaryPath, { force: true });
        await rm(path, { force: true });
        throw hasErrorCode(error, 'ENOSPC', 'EDQUOT') ? new DiskFullError() : error;
      }
    },

    async streamFirstBytes(name, byteCount) {
      const file = await open(join(directory, name)).catch(ignoreMissingFile);
      return file?.createReadStream({ end: byteCount - 1, highWaterMark: READ_SIZE_BYTES }) ?? null;
    },

    async readLastBytes(name, byteCount) {
      const file = await open(join(directory, name)).catch(ignoreMissingFile);
      if (!file) return null;
      try {
        const position = Math.max((await file.stat()).size - byteCount, 0);
        const { buffer, bytesRead } = await file.read(
          Buffer.alloc(byteCount),
          0,
          byteCount,
          position,
        );
        return buffer.subarray(0, bytesRead);
      } finally {
        await file.close();
      }
    },

    async deleteObject(name) {
      try {
        const { size } = await stat(join(directory, name));
        await unlink(join(directory, name));
        await syncDirectory(directory);
        return size;
      } catch (error) {
        return ignoreMissingFile(error);
      }
    },

    async *listObjects() {
      for (const name of (await readdir(directory)).filter(isObjectName)) {
        const stats = await stat(join(directory, name)).catch(ignoreMissingFile);
        if (stats) yield { name, sizeBytes: stats.size, modifiedAt: stats.mtime };
      }
    },
  };
}

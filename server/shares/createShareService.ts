import { pipeline, type Readable } from 'node:stream';

import type { ObjectStore } from '../storage/ObjectStore';
import { createQuota } from './createQuota';
import {
  createDecryptionStream,
  createEncryptor,
  decryptTrailer,
  TRAILER_SIZE_BYTES,
} from './encryption';
import { deriveEncryptionKey, deriveObjectName, deriveToken, generateRemotePath } from './secrets';

/** Enough for the largest file at 128 kbit/s. */
export const MAX_UPLOAD_DURATION_MS = 30 * 60 * 1000;

export type Upload = {
  content: AsyncIterable<Buffer>;
  /** Call after `content` has ended, since the type may follow the file. */
  getMimeType(): string;
};

type CreatedShare = { remotePath: string; token: string; expiresAt: Date };
type OpenedShare = { content: Readable; mimeType: string; sizeBytes: number };

export type ShareService = {
  createShare(upload: Upload): Promise<CreatedShare>;
  /** Resolves null for an unknown, revoked or expired `token`. */
  openShare(token: string): Promise<OpenedShare | null>;
  /** Resolves whether the share existed. */
  deleteShare(remotePath: string): Promise<boolean>;
  /** Removes expired objects and abandoned uploads, and measures the rest for the quota. */
  cleanUpStore(): Promise<void>;
};

type ShareServiceOptions = {
  store: ObjectStore;
  retentionMs: number;
  quotaBytes: number;
  getNowMs(): number;
};

export function createShareService({
  store,
  retentionMs,
  quotaBytes,
  getNowMs,
}: ShareServiceOptions): ShareService {
  const quota = createQuota(quotaBytes);
  let totalUploadedBytes = 0;

  async function createShare(upload: Upload): Promise<CreatedShare> {
    const remotePath = generateRemotePath();
    const token = deriveToken(remotePath);
    const expiresAtMs = getNowMs() + retentionMs;
    const reservation = quota.createReservation();
    let sizeBytes = 0;

    async function* encryptUpload(): AsyncGenerator<Buffer> {
      const encryptor = createEncryptor(deriveEncryptionKey(token));
      for await (const chunk of upload.content) {
        reservation.addBytes(chunk.length);
        sizeBytes += chunk.length;
        yield encryptor.encryptChunk(chunk);
      }
      yield encryptor.createTrailer({ mimeType: upload.getMimeType(), sizeBytes, expiresAtMs });
    }

    try {
      await store.writeObject(deriveObjectName(token), encryptUpload());
      quota.addStoredBytes(sizeBytes + TRAILER_SIZE_BYTES);
      totalUploadedBytes += sizeBytes + TRAILER_SIZE_BYTES;
    } finally {
      reservation.release();
    }
    return { remotePath, token, expiresAt: new Date(expiresAtMs) };
  }

  async function deleteObject(name: string): Promise<boolean> {
    const deletedBytes = await store.deleteObject(name);
    if (deletedBytes === null) return false;
    quota.addStoredBytes(-deletedBytes);
    return true;
  }

  async function openShare(token: string): Promise<OpenedShare | null> {
    const name = deriveObjectName(token);
    const trailer = await store.readLastBytes(name, TRAILER_SIZE_BYTES);
    if (!trailer) return null;

    const key = deriveEncryptionKey(token);
    const { mimeType, sizeBytes, expiresAtMs, contentTag } = decryptTrailer(key, trailer);
    if (expiresAtMs <= getNowMs()) {
      await deleteObject(name);
      return null;
    }

    const ciphertext = await store.streamFirstBytes(name, sizeBytes);
    if (!ciphertext) return null;
    // The callback is empty because the reader of `content` receives any error.
    const content = pipeline(ciphertext, createDecryptionStream(key, contentTag), () => {});
    return { content, mimeType, sizeBytes };
  }

  async function cleanUpStore(): Promise<void> {
    // An object's own expiry is encrypted, so its age decides here.
    const expiryCutoff = new Date(getNowMs() - retentionMs);
    const uploadedBytesAtStart = totalUploadedBytes;
    let storedBytes = 0;
    for await (const { name, sizeBytes, modifiedAt } of store.listObjects()) {
      if (modifiedAt <= expiryCutoff) await store.deleteObject(name);
      else storedBytes += sizeBytes;
    }
    // The listing can miss an upload that finished while it ran.
    quota.setStoredBytes(storedBytes + totalUploadedBytes - uploadedBytesAtStart);
    await store.removeIncompleteWrites?.(new Date(getNowMs() - 2 * MAX_UPLOAD_DURATION_MS));
  }

  return {
    createShare,
    openShare,
    deleteShare: (remotePath) => deleteObject(deriveObjectName(deriveToken(remotePath))),
    cleanUpStore,
  };
}

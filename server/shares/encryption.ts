/*
 * An object is: encrypted content | content tag | encrypted metadata | metadata tag.
 * The last three form a fixed-size trailer. They follow the content because an upload may send
 * its `mimeType` after its file.
 */
import { createCipheriv, createDecipheriv, type DecipherGCM } from 'node:crypto';
import { Transform } from 'node:stream';

import { ModifiedObjectError } from '../errors';

const ALGORITHM = 'aes-256-gcm';
const TAG_SIZE_BYTES = 16;

/** Fits the longest media type that `parseMimeType` accepts. */
const METADATA_SIZE_BYTES = 480;

export const TRAILER_SIZE_BYTES = TAG_SIZE_BYTES + METADATA_SIZE_BYTES + TAG_SIZE_BYTES;

// Constant nonces are safe here: a key encrypts exactly one object, once.
const CONTENT_NONCE = Buffer.alloc(12, 0);
const METADATA_NONCE = Buffer.alloc(12, 1);

type Metadata = { mimeType: string; sizeBytes: number; expiresAtMs: number };

type Encryptor = {
  encryptChunk(chunk: Buffer): Buffer;
  /** Call once, after the last chunk. */
  createTrailer(metadata: Metadata): Buffer;
};

export function createEncryptor(key: Buffer): Encryptor {
  const contentCipher = createCipheriv(ALGORITHM, key, CONTENT_NONCE);
  const metadataCipher = createCipheriv(ALGORITHM, key, METADATA_NONCE);

  return {
    encryptChunk: (chunk) => contentCipher.update(chunk),
    createTrailer: (metadata) =>
      Buffer.concat([
        contentCipher.final(),
        contentCipher.getAuthTag(),
        metadataCipher.update(JSON.stringify(metadata).padEnd(METADATA_SIZE_BYTES)),
        metadataCipher.final(),
        metadataCipher.getAuthTag(),
      ]),
  };
}

function createDecipher(key: Buffer, nonce: Buffer, tag: Buffer): DecipherGCM {
  return createDecipheriv(ALGORITHM, key, nonce, { authTagLength: TAG_SIZE_BYTES }).setAuthTag(tag);
}

function verifyTag(decipher: DecipherGCM): boolean {
  try {
    decipher.final();
    return true;
  } catch {
    return false;
  }
}

export function decryptTrailer(key: Buffer, trailer: Buffer): Metadata & { contentTag: Buffer } {
  if (trailer.length !== TRAILER_SIZE_BYTES) throw new ModifiedObjectError();
  const decipher = createDecipher(key, METADATA_NONCE, trailer.subarray(-TAG_SIZE_BYTES));
  const metadataJson = decipher.update(trailer.subarray(TAG_SIZE_BYTES, -TAG_SIZE_BYTES));
  if (!verifyTag(decipher)) throw new ModifiedObjectError();
  const metadata: Metadata = JSON.parse(metadataJson.toString());
  return { ...metadata, contentTag: trailer.subarray(0, TAG_SIZE_BYTES) };
}

/**
 * GCM authenticates only at the end, so this stream withholds the last chunk until then. A client
 * would otherwise receive all `Content-Length` bytes of a modified object and accept them.
 */
export function createDecryptionStream(key: Buffer, contentTag: Buffer): Transform {
  const decipher = createDecipher(key, CONTENT_NONCE, contentTag);
  let withheldChunk: Buffer | undefined;

  return new Transform({
    transform(chunk: Buffer, _encoding, callback) {
      const previousChunk = withheldChunk;
      withheldChunk = decipher.update(chunk);
      callback(null, previousChunk);
    },
    flush(callback) {
      if (verifyTag(decipher)) callback(null, withheldChunk);
      else callback(new ModifiedObjectError());
    },
  });
}

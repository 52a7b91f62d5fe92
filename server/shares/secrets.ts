/*
 * remotePath ──► token ──► object name
 *                     └──► encryption key
 *
 * Each arrow is one-way. The sender holds `remotePath`, a recipient holds the token, and the
 * server keeps only the object name.
 */
import { createHmac, randomBytes } from 'node:crypto';

import { OBJECT_NAME_SUFFIX } from '../storage/ObjectStore';

/** `secret` has 256 bits of entropy, so one HMAC suffices, with no salt or stretching. */
function deriveBytes(secret: string, purpose: string): Buffer {
  return createHmac('sha256', secret).update(`rosemary-share/v1/${purpose}`).digest();
}

export function generateRemotePath(): string {
  return randomBytes(32).toString('hex');
}

/** Returns hexadecimal, because messaging apps can read base64url's underscores as formatting. */
export function deriveToken(remotePath: string): string {
  return deriveBytes(remotePath, 'token').toString('hex');
}

export function deriveObjectName(token: string): string {
  return deriveBytes(token, 'object-name').toString('hex') + OBJECT_NAME_SUFFIX;
}

export function deriveEncryptionKey(token: string): Buffer {
  return deriveBytes(token, 'encryption-key');
}

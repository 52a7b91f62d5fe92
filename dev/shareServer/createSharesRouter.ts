import { randomBytes } from 'node:crypto';

import { Router } from 'express';
import multer from 'multer';

import { getFileHeaders } from '../../server/http/headers';
import { parseMimeType } from '../../server/http/parseMimeType';
import { MAX_FILE_SIZE_BYTES } from '../../src/lib/documents/limits';

const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

type SharedFile = { content: Buffer; mimeType: string; expiresAt: Date };

function generateSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** Serves the share API from memory. */
export function createSharesRouter(): Router {
  const filesByToken = new Map<string, SharedFile>();
  const tokensByRemotePath = new Map<string, string>();
  const parseUpload = multer({ limits: { fileSize: MAX_FILE_SIZE_BYTES } }).single('file');
  const router = Router();

  router.post('/shares', parseUpload, (request, response) => {
    const mimeType = parseMimeType(request.body?.mimeType);
    if (!request.file?.size || mimeType === null) {
      return response.status(400).json({ message: 'a non-empty file and a mimeType are required' });
    }
    const remotePath = generateSecret();
    const token = generateSecret();
    const expiresAt = new Date(Date.now() + RETENTION_MS);
    tokensByRemotePath.set(remotePath, token);
    filesByToken.set(token, { content: request.file.buffer, mimeType, expiresAt });
    // The preview and a phone on the LAN reach this server at different addresses.
    const url = `http://${request.host}/s/${token}`;
    return response.status(201).json({ remotePath, url, expiresAt });
  });

  router.get('/s/:token', (request, response, next) => {
    const file = filesByToken.get(request.params.token);
    if (!file || file.expiresAt <= new Date()) return next();
    return response.set(getFileHeaders(file.mimeType)).send(file.content);
  });

  router.delete('/shares/:remotePath', (request, response) => {
    const token = tokensByRemotePath.get(request.params.remotePath);
    if (token) filesByToken.delete(token);
    tokensByRemotePath.delete(request.params.remotePath);
    return response.sendStatus(204);
  });

  return router;
}

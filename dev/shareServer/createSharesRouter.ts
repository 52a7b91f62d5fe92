import { Router } from 'express';
import multer from 'multer';

import { getFileHeaders } from '../../server/http/headers';
import { parseMimeType } from '../../server/http/parseMimeType';
import { deriveToken, generateRemotePath } from '../../server/shares/secrets';
import { MAX_FILE_SIZE_BYTES } from '../../src/lib/documents/limits';

const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

type SharedFile = { content: Buffer; mimeType: string; expiresAt: Date };

/** Serves the share API from memory. */
export function createSharesRouter(): Router {
  const filesByToken = new Map<string, SharedFile>();
  const parseUpload = multer({ limits: { fileSize: MAX_FILE_SIZE_BYTES } }).single('file');
  const router = Router();

  router.post('/shares', parseUpload, (request, response) => {
    const mimeType = parseMimeType(request.body?.mimeType);
    if (!request.file?.size || mimeType === null) {
      return response.status(400).json({ message: 'a non-empty file and a mimeType are required' });
    }
    const remotePath = generateRemotePath();
    const token = deriveToken(remotePath);
    const expiresAt = new Date(Date.now() + RETENTION_MS);
    filesByToken.set(token, { content: request.file.buffer, mimeType, expiresAt });
    // The preview and a phone on the LAN reach this server at different addresses.
    const url = `http://${request.host}/s/${token}`;
    return response.status(201).json({ remotePath, url, expiresAt });
  });

  router.get('/s/:token', (request, response, next) => {
    const file = filesByToken.get(request.params.token);
    if (!file || file.expiresAt.getTime() <= Date.now()) return next();
    return response.set(getFileHeaders(file.mimeType)).send(file.content);
  });

  router.delete('/shares/:remotePath', (request, response) => {
    const wasDeleted = filesByToken.delete(deriveToken(request.params.remotePath));
    if (!wasDeleted) return response.status(404).json({ message: 'no share has this remotePath' });
    return response.sendStatus(204);
  });

  return router;
}

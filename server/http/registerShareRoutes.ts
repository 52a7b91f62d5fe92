import type { FastifyInstance } from 'fastify';

import { HttpError } from '../errors';
import type { Settings } from '../settings';
import type { ShareService } from '../shares/createShareService';
import { sendNotFoundPage } from './errorResponses';
import { getFileHeaders } from './headers';
import { readUpload } from './readUpload';

/** A link copied out of a sentence often ends with its punctuation. */
const TRAILING_PUNCTUATION = /[\W_]+$/;

export function registerShareRoutes(
  app: FastifyInstance,
  shares: ShareService,
  settings: Settings,
): void {
  const rateLimit = {
    max: settings.uploadsPerHour,
    timeWindow: '1 hour',
    errorResponseBuilder: () => new HttpError(429, 'too many uploads from this address'),
  };

  app.post('/shares', { config: { rateLimit } }, async (request, reply) => {
    // Never the Host header, which the client controls.
    const baseUrl = settings.publicBaseUrl ?? app.listeningOrigin;
    const { remotePath, token, expiresAt } = await shares.createShare(readUpload(request));
    return reply.code(201).send({ remotePath, url: `${baseUrl}/s/${token}`, expiresAt });
  });

  app.get<{ Params: { token: string } }>('/s/:token', async (request, reply) => {
    const share = await shares.openShare(request.params.token.replace(TRAILING_PUNCTUATION, ''));
    if (!share) return sendNotFoundPage(reply);
    // Link previews send HEAD, for which Fastify would decrypt the whole file and discard it.
    if (request.method === 'HEAD') share.content.destroy();
    return reply
      .headers(getFileHeaders(share.mimeType))
      .header('content-length', share.sizeBytes)
      .send(share.content);
  });

  app.delete<{ Params: { remotePath: string } }>('/shares/:remotePath', async (request, reply) => {
    const wasDeleted = await shares.deleteShare(request.params.remotePath);
    if (!wasDeleted) throw new HttpError(404, 'no share has this remotePath');
    return reply.code(204).send();
  });
}

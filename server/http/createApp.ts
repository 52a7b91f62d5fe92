import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import fastify, { type FastifyInstance } from 'fastify';

import { HttpError } from '../errors';
import type { Settings } from '../settings';
import { MAX_UPLOAD_DURATION_MS, type ShareService } from '../shares/createShareService';
import { createLoggerOptions, type LogStream } from './createLoggerOptions';
import { sendError, sendNotFoundPage } from './errorResponses';
import { SECURITY_HEADERS } from './headers';
import { registerShareRoutes } from './registerShareRoutes';

const IDLE_CONNECTION_TIMEOUT_MS = 75_000;

export async function createApp(
  shares: ShareService,
  settings: Settings,
  logStream?: LogStream,
): Promise<FastifyInstance> {
  const app = fastify({
    logger: createLoggerOptions(logStream),
    trustProxy: settings.trustedProxies ?? false,
    connectionTimeout: IDLE_CONNECTION_TIMEOUT_MS,
    requestTimeout: MAX_UPLOAD_DURATION_MS,
    routerOptions: { ignoreTrailingSlash: true },
    // A malformed or overlong URL is one more unknown link.
    frameworkErrors: (_error, _request, reply) => sendNotFoundPage(reply),
  });

  app.addHook('onRequest', async (request, reply) => {
    reply.headers(SECURITY_HEADERS);
    // A reset connection has no address, which the rate limiter would report as a server error.
    if (!request.socket.remoteAddress) throw new HttpError(400, 'the connection was reset');
  });
  app.setNotFoundHandler((_request, reply) => sendNotFoundPage(reply));
  app.setErrorHandler(sendError);
  await app.register(multipart);
  await app.register(rateLimit, { global: false });

  app.get('/health', { logLevel: 'warn' }, async () => ({ status: 'ok' }));
  registerShareRoutes(app, shares, settings);
  return app;
}

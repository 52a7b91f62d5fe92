import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { HttpError } from '../errors';
import { SECURITY_HEADERS } from './headers';
import { NOT_FOUND_PAGE, SERVER_ERROR_PAGE } from './pages';

/** Sets every header, since a failed download has set a file's and a malformed URL runs no hook. */
function sendPage(reply: FastifyReply, statusCode: number, html: string): FastifyReply {
  return reply
    .code(statusCode)
    .headers({ ...SECURITY_HEADERS, 'content-disposition': 'inline' })
    .type('text/html; charset=utf-8')
    .send(html);
}

export function sendNotFoundPage(reply: FastifyReply): FastifyReply {
  return sendPage(reply, 404, NOT_FOUND_PAGE);
}

/** Replaces the message of any other error, which can name a path or an address. */
function toHttpError(error: FastifyError | HttpError): HttpError {
  if (error instanceof HttpError) return error;
  const isClientError = error.statusCode !== undefined && error.statusCode < 500;
  return isClientError
    ? new HttpError(400, 'malformed request')
    : new HttpError(500, 'internal server error');
}

export function sendError(
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { statusCode, message } = toHttpError(error);
  if (statusCode >= 500) request.log.error({ err: error }, 'request failed');

  // A phone reads the reply only after it has sent the whole body, so discard what remains.
  request.raw.unpipe().resume();

  if (request.method === 'GET') return sendPage(reply, statusCode, SERVER_ERROR_PAGE);
  return reply.code(statusCode).send({ message });
}

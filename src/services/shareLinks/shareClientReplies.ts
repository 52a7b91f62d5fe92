import * as v from 'valibot';

import type { Instant } from '@/lib/types/common';
import type { HttpResponse } from '@/platform/network';

export type RemoteShare = { remotePath: string; url: string; expiresAt: Instant };

export type ShareFailureReason =
  /** The device has no connection. */
  | 'offline'
  /** The device has a connection, but the request failed with no reply. */
  | 'unreachable'
  | 'cancelled'
  | 'timeout'
  /** Status 413. */
  | 'too_large'
  /** Status 429. */
  | 'rate_limited'
  /** Status 507. */
  | 'storage_full'
  /** Any other 5xx status. */
  | 'server_error'
  /** Any other status that is not a success. */
  | 'refused'
  /** A success status whose body is not a usable share. */
  | 'malformed_reply';

export type ShareFailure = { ok: false; reason: ShareFailureReason };
export type UploadResult = { ok: true; share: RemoteShare } | ShareFailure;
export type DeleteResult = { ok: true } | ShareFailure;

const jsonSchema = v.pipe(v.string(), v.parseJson());

const uploadReplySchema = v.pipe(
  jsonSchema,
  v.object({
    // A URL parser resolves dot segments, escaped or not, so they could never be deleted.
    remotePath: v.pipe(v.string(), v.notValues(['', '.', '..'])),
    url: v.pipe(v.string(), v.regex(/^https?:\/\/\S+$/)),
    expiresAt: v.pipe(
      v.string(),
      v.isoTimestamp(),
      v.toDate(),
      v.transform((date) => date.toISOString()),
    ),
  }),
);

function isSuccessStatus(status: number): boolean {
  return status >= 200 && status < 300;
}

function isHttpsUrl(url: string): boolean {
  return url.startsWith('https:');
}

function getFailureReason(status: number): ShareFailureReason {
  if (status === 413) return 'too_large';
  if (status === 429) return 'rate_limited';
  if (status === 507) return 'storage_full';
  return status >= 500 ? 'server_error' : 'refused';
}

/** An https `baseUrl` that returns an http link is misconfigured, and its link is refused. */
export function parseUploadReply({ status, body }: HttpResponse, baseUrl: string): UploadResult {
  if (!isSuccessStatus(status)) return { ok: false, reason: getFailureReason(status) };
  const reply = v.safeParse(uploadReplySchema, body);
  if (!reply.success || (isHttpsUrl(baseUrl) && !isHttpsUrl(reply.output.url))) {
    return { ok: false, reason: 'malformed_reply' };
  }
  return { ok: true, share: reply.output };
}

/**
 * A 404 whose `body` is empty or JSON is a success: the file is already gone. A text or HTML page
 * comes from a proxy or a captive portal, so the server may still hold the file.
 */
export function parseDeleteReply({ status, body }: HttpResponse): DeleteResult {
  const isAlreadyDeleted = status === 404 && (body.trim() === '' || v.is(jsonSchema, body));
  if (isSuccessStatus(status) || isAlreadyDeleted) return { ok: true };
  return { ok: false, reason: getFailureReason(status) };
}

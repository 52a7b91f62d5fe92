import type { FastifyRequest } from 'fastify';

import { MAX_FILE_SIZE_BYTES } from '../../src/lib/documents/limits';
import { HttpError } from '../errors';
import type { Upload } from '../shares/createShareService';
import { parseMimeType } from './parseMimeType';

const MULTIPART_LIMITS = { fileSize: MAX_FILE_SIZE_BYTES, files: 1, parts: 10, fieldSize: 1024 };

/** Streams the `file` part of `request`. Reading throws an `HttpError` for an invalid upload. */
export function readUpload(request: FastifyRequest): Upload {
  let mimeType: string | null = null;

  async function* readContent(): AsyncGenerator<Buffer> {
    let sizeBytes = 0;
    try {
      // The parser would wait forever for a request that closed while the store was opening a file.
      if (request.raw.readableAborted) throw new HttpError(400, 'the request was aborted');
      for await (const part of request.parts({ limits: MULTIPART_LIMITS })) {
        if (part.type === 'field') {
          if (part.fieldname === 'mimeType') mimeType = parseMimeType(part.value);
          continue;
        }
        if (part.fieldname !== 'file') throw new HttpError(400, 'the file part must be named file');
        yield* part.file;
        // The parser ends an oversized file's stream without an error.
        if (part.file.truncated) {
          throw new HttpError(413, `file must not exceed ${MAX_FILE_SIZE_BYTES} bytes`);
        }
        sizeBytes = part.file.bytesRead;
      }
    } catch (error) {
      if (error instanceof HttpError) throw error;
      throw new HttpError(400, 'the body must be complete multipart/form-data with one file');
    }
    if (sizeBytes === 0) throw new HttpError(400, 'file is missing or empty');
  }

  function getMimeType(): string {
    if (mimeType === null) throw new HttpError(400, 'mimeType is missing or is not a media type');
    return mimeType;
  }

  return { content: readContent(), getMimeType };
}

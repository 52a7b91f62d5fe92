import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';

export const PDF_CONTENT = '%PDF-1.4 Certificate of death';

type UploadOptions = {
  content?: string | Buffer<ArrayBuffer>;
  mimeType?: string;
  fileName?: string;
  headers?: Record<string, string>;
};

type Share = { remotePath: string; url: string; expiresAt: string; token: string };

type PartialUpload = {
  /** Sends the rest of the body and resolves the response status. */
  finish(): Promise<number>;
  abort(): void;
};

/** Posts `parts` as multipart/form-data, in the given order. */
export function postParts(
  serverUrl: string,
  parts: [string, string | File][],
  headers?: Record<string, string>,
): Promise<Response> {
  const body = new FormData();
  for (const [name, value] of parts) body.append(name, value);
  return fetch(`${serverUrl}/shares`, { method: 'POST', body, headers });
}

export function uploadFile(serverUrl: string, options: UploadOptions = {}): Promise<Response> {
  const { content = PDF_CONTENT, mimeType = 'application/pdf', fileName = 'a.pdf' } = options;
  const file = new File([content], fileName);
  return postParts(
    serverUrl,
    [
      ['mimeType', mimeType],
      ['file', file],
    ],
    options.headers,
  );
}

export async function createShare(serverUrl: string, options?: UploadOptions): Promise<Share> {
  const response = await uploadFile(serverUrl, options);
  if (response.status !== 201) throw new Error(`expected status 201, received ${response.status}`);
  const reply = await response.json();
  return { ...reply, token: reply.url.split('/').at(-1) };
}

export function deleteShare(serverUrl: string, remotePath: string): Promise<Response> {
  return fetch(`${serverUrl}/shares/${remotePath}`, { method: 'DELETE' });
}

/** Rejects unless `url` answers 200 with a complete body. */
export async function downloadFile(url: string): Promise<Buffer> {
  const response = await fetch(url);
  const content = Buffer.from(await response.arrayBuffer());
  if (response.status !== 200) throw new Error(`expected status 200, received ${response.status}`);
  return content;
}

/** Sends `sizeBytes` of a file and leaves the request open. */
export function startPartialUpload(serverUrl: string, sizeBytes = 600_000): PartialUpload {
  const upload = request(`${serverUrl}/shares`, {
    method: 'POST',
    headers: { 'content-type': 'multipart/form-data; boundary=boundary' },
  });
  // Tests end these connections on purpose.
  upload.on('error', () => {});
  upload.write(
    '--boundary\r\nContent-Disposition: form-data; name="mimeType"\r\n\r\nimage/png\r\n',
  );
  upload.write('--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n');
  upload.write(randomBytes(sizeBytes));

  return {
    async finish() {
      const [response] = await once(upload.end('\r\n--boundary--\r\n'), 'response');
      return response.resume().statusCode;
    },
    abort: () => upload.destroy(),
  };
}

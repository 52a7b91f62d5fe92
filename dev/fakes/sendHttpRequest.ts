import {
  type IncomingHttpHeaders,
  type IncomingMessage,
  request,
  type RequestOptions,
} from 'node:http';
import { buffer } from 'node:stream/consumers';

type HttpRequestOptions = RequestOptions & {
  body?: Buffer;
  /** Called once the whole body has been handed to the operating system. */
  onBodySent?: () => void;
};

type BufferedResponse = {
  status: number;
  headers: IncomingHttpHeaders;
  bytes: Buffer;
  body: string;
};

/** Sends a real HTTP request. Use it in tests: under the phone presets, `fetch` is a mock. */
export async function sendHttpRequest(
  url: string,
  { body, onBodySent, ...options }: HttpRequestOptions = {},
): Promise<BufferedResponse> {
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    request(url, options, resolve).on('error', reject).end(body, onBodySent);
  });
  const bytes = await buffer(response);
  return {
    status: response.statusCode ?? 0,
    headers: response.headers,
    bytes,
    body: bytes.toString(),
  };
}

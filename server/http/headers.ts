import { extension } from 'mime-types';

const PDF_MIME_TYPE = 'application/pdf';

/** Raster formats that every current browser displays. SVG is absent because it can hold scripts. */
const INLINE_IMAGE_MIME_TYPES = new Set(['image/jpeg', 'image/png', 'image/gif', 'image/webp']);

const BASE_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'";

/**
 * WebKit displays a PDF through a plug-in, which `sandbox` blocks (WebKit bug 284594) and which
 * older Safari releases check against `object-src`. `default-src` still forbids scripts.
 */
const PDF_POLICY = `${BASE_POLICY}; object-src 'self'`;

/** Sent with every response. */
export const SECURITY_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': `${BASE_POLICY}; sandbox`,
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
  'x-robots-tag': 'noindex',
};

/** Returns the headers that make a browser display a file of `mimeType`, or download it. */
export function getFileHeaders(mimeType: string): Record<string, string> {
  const fileName = `document.${extension(mimeType) || 'bin'}`;
  const inlineHeaders = {
    'content-type': mimeType,
    'content-disposition': `inline; filename="${fileName}"`,
  };

  if (mimeType === PDF_MIME_TYPE) {
    return { ...inlineHeaders, 'content-security-policy': PDF_POLICY };
  }
  if (INLINE_IMAGE_MIME_TYPES.has(mimeType)) return inlineHeaders;
  // With its own type, another site could load the file as a script or a style sheet.
  return {
    'content-type': 'application/octet-stream',
    'content-disposition': `attachment; filename="${fileName}"`,
  };
}

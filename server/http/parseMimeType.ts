import { MIMEType } from 'node:util';

/** RFC 6838 allows 127 characters for the type and for the subtype. */
const MAX_MIME_TYPE_LENGTH = 255;

/** Returns the lowercase `type/subtype` of `fieldValue`, or null when it is not a media type. */
export function parseMimeType(fieldValue: unknown): string | null {
  if (typeof fieldValue !== 'string') return null;
  try {
    const { essence } = new MIMEType(fieldValue);
    return essence.length <= MAX_MIME_TYPE_LENGTH ? essence : null;
  } catch {
    return null;
  }
}

import { getMimeEssence } from '@/lib/text/getMimeEssence';

export type FileType = {
  mimeType: string;
  /** Lowercase ASCII, with no dot. */
  extension: string;
};

export const JPEG_TYPE: FileType = { mimeType: 'image/jpeg', extension: 'jpg' };
export const PDF_TYPE: FileType = { mimeType: 'application/pdf', extension: 'pdf' };
export const PNG_TYPE: FileType = { mimeType: 'image/png', extension: 'png' };
const HEIC_TYPE: FileType = { mimeType: 'image/heic', extension: 'heic' };
const WEBP_TYPE: FileType = { mimeType: 'image/webp', extension: 'webp' };
const UNKNOWN_TYPE: FileType = { mimeType: 'application/octet-stream', extension: 'bin' };

/** The number of leading bytes that `detectFileType` needs. */
export const SIGNATURE_BYTE_COUNT = 12;

/** Each pattern matches the leading bytes, read as one character per byte. */
const SIGNATURES: [RegExp, FileType][] = [
  [/^%PDF-/, PDF_TYPE],
  [/^\xFF\xD8\xFF/, JPEG_TYPE],
  [/^\x89PNG/, PNG_TYPE],
  [/^RIFF[^]{4}WEBP/, WEBP_TYPE],
  // AVIF uses the same container as HEIC and is converted in the same way.
  [/^[^]{4}ftyp(?:hei|hev|mif|msf|avi)/, HEIC_TYPE],
];

const KNOWN_TYPES: FileType[] = [
  ...SIGNATURES.map(([, fileType]) => fileType),
  { mimeType: 'image/gif', extension: 'gif' },
  { mimeType: 'image/tiff', extension: 'tiff' },
  { mimeType: 'text/plain', extension: 'txt' },
  { mimeType: 'text/csv', extension: 'csv' },
  { mimeType: 'application/rtf', extension: 'rtf' },
  { mimeType: 'application/zip', extension: 'zip' },
  { mimeType: 'application/msword', extension: 'doc' },
  {
    mimeType: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
    extension: 'docx',
  },
  {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    extension: 'xlsx',
  },
];

const PHOTO_MIME_TYPES = [JPEG_TYPE.mimeType, HEIC_TYPE.mimeType, WEBP_TYPE.mimeType];
const DISPLAYABLE_IMAGE_MIME_TYPES = [JPEG_TYPE.mimeType, PNG_TYPE.mimeType, 'image/gif'];

/** Returns the lowercase extension of `fileName` without its dot, or '' when it has none. */
export function getExtension(fileName: string): string {
  return /\.([a-z\d]{1,10})$/.exec(fileName.trim().toLowerCase())?.[1] ?? '';
}

/** Returns `mimeType` without parameters, or undefined when it is malformed or names no format. */
function parseMimeType(mimeType: string): string | undefined {
  const essence = getMimeEssence(mimeType.trim().toLowerCase());
  return essence === UNKNOWN_TYPE.mimeType ? undefined : essence;
}

/** Trusts `leadingBytes` first, then the MIME type and the name that the provider reported. */
export function detectFileType(
  leadingBytes: Uint8Array,
  reported: { name: string | null; mimeType: string | null },
): FileType {
  const signature = String.fromCharCode(...leadingBytes);
  const signatureType = SIGNATURES.find(([pattern]) => pattern.test(signature))?.[1];
  if (signatureType) return signatureType;

  const mimeType = parseMimeType(reported.mimeType ?? '');
  const extension = getExtension(reported.name ?? '');
  const knownType = KNOWN_TYPES.find((fileType) =>
    mimeType ? fileType.mimeType === mimeType : fileType.extension === extension,
  );
  return (
    knownType ?? {
      mimeType: mimeType ?? UNKNOWN_TYPE.mimeType,
      extension: extension || UNKNOWN_TYPE.extension,
    }
  );
}

/** True for the formats in which phones save photos, which can record a location. */
export function isPhotoType(mimeType: string): boolean {
  return PHOTO_MIME_TYPES.includes(mimeType);
}

/** The app itself displays an `image` or a `pdf`. Any `other` file needs the system viewer. */
export type FileKind = 'image' | 'pdf' | 'other';

export function getFileKind(mimeType: string): FileKind {
  if (DISPLAYABLE_IMAGE_MIME_TYPES.includes(mimeType)) return 'image';
  return mimeType === PDF_TYPE.mimeType ? 'pdf' : 'other';
}

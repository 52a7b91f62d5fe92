import * as v from 'valibot';

import { getExtension } from '@/lib/files/fileTypes';

import { areRecordsConsistent, areUnique } from './areRecordsConsistent';
import { getAttachmentKey } from './attachmentPaths';
import {
  createInvalidRecordsError,
  createNewerFormatError,
  createNotABackupError,
} from './backupErrors';
import { assertAttachmentsWithinLimits, assertJsonWithinLimit } from './limits';
import { instantSchema, planRecordsSchema } from './planRecords';

export const PLAN_JSON_NAME = 'plan.json';

const FORMAT_NAME = 'rosemary-backup';
export const FORMAT_VERSION = 1;

/** The fields that every version of the format keeps. */
const headerSchema = v.object({ format: v.literal(FORMAT_NAME), version: v.number() });

const attachmentSchema = v.object({
  path: v.pipe(
    v.string(),
    v.check((path) => getAttachmentKey(path) !== null && getExtension(path) !== ''),
  ),
  /** Null when the phone had lost the file, so the archive has no entry for it. */
  sizeBytes: v.nullable(v.pipe(v.number(), v.safeInteger(), v.minValue(0))),
});

const contentsSchema = v.object({
  createdAt: instantSchema,
  records: planRecordsSchema,
  attachments: v.array(attachmentSchema),
});

export type Attachment = v.InferOutput<typeof attachmentSchema>;
export type BackupContents = v.InferOutput<typeof contentsSchema>;

/** Returns true when each attachment belongs to exactly one record, and no record lacks its own. */
function hasMatchingAttachments({ records, attachments }: BackupContents): boolean {
  const listedPaths = new Set(attachments.map(({ path }) => path));
  const usedPaths = [
    ...records.documents.flatMap((document) => [document.localPath, document.thumbnailPath]),
    ...records.expenses.map((expense) => expense.receiptPath),
  ].filter((path) => path !== null);

  return (
    usedPaths.length === attachments.length &&
    usedPaths.every((path) => listedPaths.has(path)) &&
    areUnique(usedPaths.map(getAttachmentKey))
  );
}

const validContentsSchema = v.pipe(
  contentsSchema,
  v.check(({ records }) => areRecordsConsistent(records), 'records are inconsistent'),
  v.check(hasMatchingAttachments, 'attachments do not match the paths in records'),
);

/** Applies every check of `parsePlanJson`, so the app never writes a backup that it would refuse. */
export function serializePlanJson(contents: BackupContents): Uint8Array {
  assertAttachmentsWithinLimits(contents.attachments);
  const json = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    ...v.parse(validContentsSchema, contents),
  };
  const bytes = new TextEncoder().encode(JSON.stringify(json, null, 2));
  assertJsonWithinLimit(bytes.length);
  return bytes;
}

/** Throws a `UserFacingError` that names the cause when `text` is not a restorable `plan.json`. */
export function parsePlanJson(text: string): BackupContents {
  const json = v.safeParse(v.pipe(v.string(), v.parseJson()), text);
  if (!json.success) throw createInvalidRecordsError();

  const header = v.safeParse(headerSchema, json.output);
  if (!header.success) throw createNotABackupError();
  if (header.output.version > FORMAT_VERSION) throw createNewerFormatError();

  const contents = v.safeParse(validContentsSchema, json.output, { abortEarly: true });
  if (!contents.success) throw createInvalidRecordsError();
  assertAttachmentsWithinLimits(contents.output.attachments);
  return contents.output;
}

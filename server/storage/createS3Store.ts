import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import {
  AbortMultipartUploadCommand,
  DeleteObjectCommand,
  GetObjectCommand,
  HeadObjectCommand,
  ListMultipartUploadsCommand,
  NoSuchKey,
  NoSuchUpload,
  NotFound,
  paginateListObjectsV2,
} from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';

import type { S3Settings } from '../settings';
import { createS3Client } from './createS3Client';
import { isObjectName, type ObjectStore } from './ObjectStore';

function ignoreMissingObject(error: unknown): null {
  if (error instanceof NoSuchKey || error instanceof NotFound || error instanceof NoSuchUpload) {
    return null;
  }
  throw error;
}

/** Stores objects in an existing bucket, which any number of servers can share. */
export function createS3Store(settings: S3Settings): ObjectStore {
  const client = createS3Client(settings);
  const Bucket = settings.bucket;

  async function streamRange(Key: string, Range: string): Promise<Readable | null> {
    const response = await client
      .send(new GetObjectCommand({ Bucket, Key, Range }))
      .catch(ignoreMissingObject);
    return response ? (response.Body as Readable) : null;
  }

  return {
    async writeObject(Key, content) {
      // Each queued part holds 5 MB of memory, and the store is faster than a phone's uplink.
      await new Upload({
        client,
        params: { Bucket, Key, Body: Readable.from(content) },
        queueSize: 1,
      }).done();
    },

    streamFirstBytes: (Key, byteCount) => streamRange(Key, `bytes=0-${byteCount - 1}`),

    async readLastBytes(Key, byteCount) {
      const stream = await streamRange(Key, `bytes=-${byteCount}`);
      return stream ? buffer(stream) : null;
    },

    async deleteObject(Key) {
      const head = await client
        .send(new HeadObjectCommand({ Bucket, Key }))
        .catch(ignoreMissingObject);
      if (!head) return null;
      await client.send(new DeleteObjectCommand({ Bucket, Key }));
      return head.ContentLength ?? 0;
    },

    async *listObjects() {
      for await (const page of paginateListObjectsV2({ client }, { Bucket })) {
        for (const { Key = '', Size = 0, LastModified } of page.Contents ?? []) {
          if (isObjectName(Key) && LastModified) {
            yield { name: Key, sizeBytes: Size, modifiedAt: LastModified };
          }
        }
      }
    },

    async removeIncompleteWrites(cutoff) {
      // One page holds 1,000 uploads. Later calls remove the rest.
      const { Uploads = [] } = await client.send(new ListMultipartUploadsCommand({ Bucket }));
      for (const { Key = '', UploadId, Initiated } of Uploads) {
        if (isObjectName(Key) && Initiated && Initiated < cutoff) {
          await client
            .send(new AbortMultipartUploadCommand({ Bucket, Key, UploadId }))
            .catch(ignoreMissingObject);
        }
      }
    },
  };
}

import { EventEmitter, once } from 'node:events';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';

import { CreateMultipartUploadCommand, ListMultipartUploadsCommand } from '@aws-sdk/client-s3';

import { parseS3Settings } from '../settings';
import { deriveObjectName } from '../shares/secrets';
import { createS3Client } from '../storage/createS3Client';
import { createS3Store } from '../storage/createS3Store';
import { openDirectoryStore } from '../storage/openDirectoryStore';
import { createTestBucket, IS_S3_RUN } from './support/createTestBucket';
import { createTemporaryDirectory, runCleanups } from './support/testResources';

const NAME = deriveObjectName('token');

/** More than two S3 parts. */
const LARGE_CHUNK = Buffer.alloc(11 * 1024 * 1024);

let store;
let s3Settings;

function listObjects() {
  return Readable.from(store.listObjects()).toArray();
}

function writeDigits() {
  return store.writeObject(NAME, Readable.from([Buffer.from('01234'), Buffer.from('56789')]));
}

async function* generateFailingContent() {
  yield LARGE_CHUNK;
  throw new Error('content failed');
}

beforeEach(async () => {
  s3Settings = IS_S3_RUN ? parseS3Settings(await createTestBucket()) : null;
  store = s3Settings
    ? createS3Store(s3Settings)
    : await openDirectoryStore(createTemporaryDirectory());
});
afterEach(runCleanups);

test('streams the first bytes of an object', async () => {
  await writeDigits();
  expect(await text(await store.streamFirstBytes(NAME, 7))).toBe('0123456');
});

test.each([
  [3, '789'],
  [50, '0123456789'],
])('reads up to the last %i bytes of an object', async (byteCount, expected) => {
  await writeDigits();
  expect((await store.readLastBytes(NAME, byteCount)).toString()).toBe(expected);
});

test.each(['streamFirstBytes', 'readLastBytes', 'deleteObject'])(
  '%s resolves null for a missing object',
  async (method) => {
    expect(await store[method](NAME, 1)).toBeNull();
  },
);

test('lists an object with its size and time', async () => {
  await writeDigits();
  const objects = await listObjects();
  expect(objects).toMatchObject([{ name: NAME, sizeBytes: 10 }]);
  expect(Math.abs(objects[0].modifiedAt - Date.now())).toBeLessThan(60_000);
});

test('deletes an object and resolves its size', async () => {
  await writeDigits();
  expect(await store.deleteObject(NAME)).toBe(10);
  expect(await listObjects()).toEqual([]);
});

test('hides an object until its write has finished', async () => {
  const events = new EventEmitter();
  async function* generateContent() {
    yield LARGE_CHUNK;
    events.emit('paused');
    await once(events, 'resumed');
  }

  const write = store.writeObject(NAME, generateContent());
  await once(events, 'paused');
  const bytesDuringWrite = await store.readLastBytes(NAME, 1);
  events.emit('resumed');
  await write;

  expect(bytesDuringWrite).toBeNull();
});

test('keeps no object when its content fails', async () => {
  await expect(store.writeObject(NAME, generateFailingContent())).rejects.toThrow('content failed');
  expect(await listObjects()).toEqual([]);
});

if (IS_S3_RUN) {
  describe('multipart uploads', () => {
    async function countUploads() {
      const command = new ListMultipartUploadsCommand({ Bucket: s3Settings.bucket, Prefix: NAME });
      const { Uploads = [] } = await createS3Client(s3Settings).send(command);
      return Uploads.length;
    }

    test('keeps no parts when the content fails', async () => {
      await expect(store.writeObject(NAME, generateFailingContent())).rejects.toThrow();
      expect(await countUploads()).toBe(0);
    });

    test('removes only the uploads that began before the cutoff', async () => {
      const command = new CreateMultipartUploadCommand({ Bucket: s3Settings.bucket, Key: NAME });
      await createS3Client(s3Settings).send(command);

      await store.removeIncompleteWrites(new Date(Date.now() - 60_000));
      expect(await countUploads()).toBe(1);
      await store.removeIncompleteWrites(new Date(Date.now() + 60_000));
      expect(await countUploads()).toBe(0);
    });
  });
}

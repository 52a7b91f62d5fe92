import { randomUUID } from 'node:crypto';

import { CreateBucketCommand, DeleteBucketCommand } from '@aws-sdk/client-s3';

import { parseS3Settings } from '../../settings';
import { createS3Client } from '../../storage/createS3Client';
import { createS3Store } from '../../storage/createS3Store';
import { registerCleanup } from './testResources';

/** Set by `npm run test:s3`. */
export const IS_S3_RUN = process.env.TEST_STORE === 's3';

/** Creates a temporary bucket in the store that the environment names. Returns its S3 variables. */
export async function createTestBucket(): Promise<Record<string, string | undefined>> {
  const s3Variables = Object.entries(process.env).filter(([name]) => name.startsWith('S3_'));
  const environment = {
    ...Object.fromEntries(s3Variables),
    S3_BUCKET: `rosemary-test-${randomUUID()}`,
  };
  const settings = parseS3Settings(environment);
  const client = createS3Client(settings);
  await client.send(new CreateBucketCommand({ Bucket: settings.bucket }));

  registerCleanup(async () => {
    const store = createS3Store(settings);
    for await (const { name } of store.listObjects()) await store.deleteObject(name);
    await client.send(new DeleteBucketCommand({ Bucket: settings.bucket }));
  });
  return environment;
}

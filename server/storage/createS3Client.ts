import { S3Client } from '@aws-sdk/client-s3';

import type { S3Settings } from '../settings';

/** Each download holds a socket, so the SDK's limit of 50 would let slow readers block the rest. */
const AGENT_OPTIONS = { maxSockets: Infinity };

export function createS3Client({ endpoint, region, credentials }: S3Settings): S3Client {
  return new S3Client({
    // With these four set, the SDK never queries an instance metadata service.
    endpoint,
    region,
    credentials,
    defaultsMode: 'standard',
    // Not every S3-compatible store has bucket subdomains or the newer checksum headers.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: 5_000,
      socketTimeout: 60_000,
      httpAgent: AGENT_OPTIONS,
      httpsAgent: AGENT_OPTIONS,
    },
  });
}

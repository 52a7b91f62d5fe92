import { isIP } from 'node:net';
import { homedir } from 'node:os';
import { dirname, join, resolve } from 'node:path';

import * as v from 'valibot';

const DEFAULT_DATA_DIRECTORY = join(
  dirname(require.resolve('rosemary-share-server/package.json')),
  'data',
);
const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost', '::1', '[::1]'];
const MS_PER_DAY = 24 * 60 * 60 * 1000;
const BYTES_PER_MB = 1024 * 1024;

type Environment = Record<string, string | undefined>;

export type S3Settings = {
  endpoint: string;
  region: string;
  bucket: string;
  credentials: { accessKeyId: string; secretAccessKey: string };
};

export type Settings = {
  host: string;
  port: number;
  /** Has no trailing slash. Null means the listening address. */
  publicBaseUrl: string | null;
  trustedProxies: string[] | null;
  retentionMs: number;
  quotaBytes: number;
  uploadsPerHour: number;
  dataDirectory: string;
  /** When set, files go to this store and `dataDirectory` is unused. */
  s3: S3Settings | null;
};

function createIntegerSchema(min: number, max: number): v.GenericSchema<string, number> {
  const message = `must be an integer from ${min} to ${max}`;
  return v.pipe(
    v.string(),
    v.digits(message),
    v.toNumber(),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}

const baseUrlSchema = v.pipe(
  v.string(),
  v.check(
    (text) => /^https?:\/\/[^?#@]+$/i.test(text) && URL.canParse(text),
    'must be an http or https URL with no credentials, query or fragment',
  ),
  v.transform((text) => new URL(text)),
);

const publicBaseUrlSchema = v.pipe(
  baseUrlSchema,
  v.check(
    (url) => url.protocol === 'https:' || LOOPBACK_HOSTS.includes(url.hostname),
    'must use https unless its host is loopback',
  ),
  v.transform((url) => url.href.replace(/\/+$/, '')),
);

const trustedProxiesSchema = v.pipe(
  v.string(),
  v.transform((text) => text.split(/[\s,]+/).filter((range) => range !== '')),
  v.everyItem(
    isAddressRange,
    'must be IP addresses or CIDR ranges other than /0, separated by commas',
  ),
);

const serverSchema = v.object({
  HOST: v.optional(v.string(), '127.0.0.1'),
  PORT: v.optional(createIntegerSchema(0, 65_535), '8080'),
  PUBLIC_BASE_URL: v.optional(publicBaseUrlSchema),
  TRUSTED_PROXIES: v.optional(trustedProxiesSchema),
  SHARE_DATA_DIRECTORY: v.optional(v.string(), DEFAULT_DATA_DIRECTORY),
  SHARE_RETENTION_DAYS: v.optional(createIntegerSchema(1, 3650), '30'),
  SHARE_QUOTA_MB: v.optional(createIntegerSchema(1, 1_000_000_000), '10240'),
  SHARE_UPLOADS_PER_HOUR: v.optional(createIntegerSchema(1, 1_000_000), '100'),
});

const s3Schema = v.object(
  {
    S3_ENDPOINT: baseUrlSchema,
    S3_REGION: v.string(),
    S3_BUCKET: v.string(),
    S3_ACCESS_KEY_ID: v.string(),
    S3_SECRET_ACCESS_KEY: v.string(),
  },
  'is required for an S3 store',
);

function isAddressRange(text: string): boolean {
  const [, address = '', prefixLength] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(text) ?? [];
  const ipVersion = isIP(address);
  return ipVersion !== 0 && Number(prefixLength ?? 0) <= (ipVersion === 4 ? 32 : 128);
}

/** `docker run --env-file` keeps the quotes around a value. */
function removeQuotes(text: string): string {
  return text.replace(/^(["'])(.*)\1$/, '$2');
}

/** Only a shell expands `~`, and a process supervisor uses none. */
function expandHomeDirectory(path: string): string {
  return path.startsWith('~/') ? join(homedir(), path.slice(2)) : path;
}

function parseVariables<Schema extends v.GenericSchema>(
  schema: Schema,
  variables: Environment,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, variables, { abortPipeEarly: true });
  if (result.success) return result.output;
  throw new Error(
    result.issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}`).join('; '),
  );
}

export function parseS3Settings(variables: Environment): S3Settings {
  const values = parseVariables(s3Schema, variables);
  return {
    endpoint: values.S3_ENDPOINT.href,
    region: values.S3_REGION,
    bucket: values.S3_BUCKET,
    credentials: {
      accessKeyId: values.S3_ACCESS_KEY_ID,
      secretAccessKey: values.S3_SECRET_ACCESS_KEY,
    },
  };
}

/** Throws an error that names each invalid variable. A blank variable counts as unset. */
export function parseSettings(environment: Environment): Settings {
  const variables: Environment = Object.fromEntries(
    Object.entries(environment)
      .map(([name, value]) => [name, removeQuotes(value?.trim() ?? '')])
      .filter(([, value]) => value),
  );
  const values = parseVariables(serverSchema, variables);
  const isPublic = !LOOPBACK_HOSTS.includes(values.HOST) || values.TRUSTED_PROXIES !== undefined;
  if (isPublic && !values.PUBLIC_BASE_URL) {
    throw new Error(
      'PUBLIC_BASE_URL is required when HOST is not loopback or TRUSTED_PROXIES is set',
    );
  }
  const usesS3 = Object.keys(s3Schema.entries).some((name) => name in variables);

  return {
    // An IPv6 address has brackets in a URL, but none as a listening address.
    host: values.HOST.replace(/^\[(.+)\]$/, '$1'),
    port: values.PORT,
    publicBaseUrl: values.PUBLIC_BASE_URL ?? null,
    trustedProxies: values.TRUSTED_PROXIES ?? null,
    retentionMs: values.SHARE_RETENTION_DAYS * MS_PER_DAY,
    quotaBytes: values.SHARE_QUOTA_MB * BYTES_PER_MB,
    uploadsPerHour: values.SHARE_UPLOADS_PER_HOUR,
    // `npm run` changes the working directory and keeps the operator's in INIT_CWD.
    dataDirectory: resolve(
      variables.INIT_CWD ?? '.',
      expandHomeDirectory(values.SHARE_DATA_DIRECTORY),
    ),
    s3: usesS3 ? parseS3Settings(variables) : null,
  };
}

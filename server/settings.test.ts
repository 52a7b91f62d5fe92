import { homedir } from 'node:os';
import { join } from 'node:path';

import { parseSettings } from './settings';

const S3_VARIABLES = {
  S3_ENDPOINT: 'https://store.example',
  S3_REGION: 'us-east-1',
  S3_BUCKET: 'shares',
  S3_ACCESS_KEY_ID: 'id',
  S3_SECRET_ACCESS_KEY: 'key',
};

test('needs no variable to run on loopback', () => {
  expect(parseSettings({})).toEqual({
    host: '127.0.0.1',
    port: 8080,
    publicBaseUrl: null,
    trustedProxies: null,
    retentionMs: 30 * 86_400_000,
    quotaBytes: 10 * 1024 ** 3,
    uploadsPerHour: 100,
    dataDirectory: join(__dirname, 'data'),
    s3: null,
  });
});

test('treats a blank variable as unset', () => {
  expect(parseSettings({ PORT: '', S3_BUCKET: ' ' })).toEqual(parseSettings({}));
});

test('ignores whitespace around a value', () => {
  expect(parseSettings({ PORT: ' 9000\r' }).port).toBe(9000);
});

test.each([
  ['SHARE_DATA_DIRECTORY', '"/srv/shares"', '/srv/shares'],
  ['SHARE_DATA_DIRECTORY', '~/shares', join(homedir(), 'shares')],
  ['PORT', "'9000'", '9000'],
  ['HOST', '[::1]', '::1'],
  ['TRUSTED_PROXIES', '10.0.0.0/8 ::1,', '10.0.0.0/8,::1'],
])('reads %s=%s like its plain form', (name, value, plainValue) => {
  const environment = { PUBLIC_BASE_URL: 'https://share.example' };
  expect(parseSettings({ ...environment, [name]: value })).toEqual(
    parseSettings({ ...environment, [name]: plainValue }),
  );
});

test('keeps the default data directory wherever the command was run', () => {
  expect(parseSettings({ INIT_CWD: '/srv' }).dataDirectory).toBe(join(__dirname, 'data'));
});

test('reads an S3 store', () => {
  expect(parseSettings(S3_VARIABLES).s3).toEqual({
    endpoint: 'https://store.example/',
    region: 'us-east-1',
    bucket: 'shares',
    credentials: { accessKeyId: 'id', secretAccessKey: 'key' },
  });
});

test.each(Object.keys(S3_VARIABLES))('rejects an S3 store without %s', (name) => {
  expect(() => parseSettings({ ...S3_VARIABLES, [name]: '' })).toThrow(`${name} is required`);
});

test.each([
  [{ PORT: '70000' }, 'PORT must be an integer from 0 to 65535'],
  [{ SHARE_RETENTION_DAYS: '0' }, 'SHARE_RETENTION_DAYS must be an integer'],
  [{ SHARE_QUOTA_MB: '10GB' }, 'SHARE_QUOTA_MB must be an integer'],
  [{ SHARE_UPLOADS_PER_HOUR: '-1' }, 'SHARE_UPLOADS_PER_HOUR must be an integer'],
  [{ PUBLIC_BASE_URL: 'share.example' }, 'PUBLIC_BASE_URL must be an http or https URL'],
  [{ PUBLIC_BASE_URL: 'https://share.example/?a=b' }, 'no credentials, query or fragment'],
  [{ PUBLIC_BASE_URL: 'http://share.example' }, 'PUBLIC_BASE_URL must use https'],
  [{ HOST: '0.0.0.0' }, 'PUBLIC_BASE_URL is required'],
  [{ TRUSTED_PROXIES: '10.0.0.0/8, ::1' }, 'PUBLIC_BASE_URL is required'],
  [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES must be IP addresses'],
  [{ TRUSTED_PROXIES: '10.0.0.0/99' }, 'TRUSTED_PROXIES must be IP addresses'],
  [{ TRUSTED_PROXIES: '0.0.0.0/0' }, 'CIDR ranges other than /0'],
])('rejects %j', (environment, expectedMessage) => {
  expect(() => parseSettings(environment)).toThrow(expectedMessage);
});

import { expect, test } from 'vitest';
import { readDatabaseUrl, readPhotoSettings, readServerSettings } from '../../src/platform/settings';

const GOOGLE = { GOOGLE_CLIENT_ID: 'id', GOOGLE_CLIENT_SECRET: 'secret' };

test('only the Google client has to be given, and an empty setting is none', () => {
  expect(readServerSettings({ ...GOOGLE, PORT: '', TRUST_PROXY: ' ' })).toEqual({
    host: '127.0.0.1',
    port: 8080,
    publicUrl: 'http://127.0.0.1:8080',
    google: { clientId: 'id', clientSecret: 'secret', issuer: 'https://accounts.google.com' },
    returnUrls: ['vehiclecases://sign-in', 'http://127.0.0.1:8080/app/sign-in'],
    trustedProxies: [],
    rateLimitPerMinute: 1200,
    logLevel: 'info',
    mail: null,
  });
});

test('addresses follow PUBLIC_URL, or else the host', () => {
  expect(readServerSettings({ ...GOOGLE, PUBLIC_URL: 'https://cases.example/' }).returnUrls).toContain(
    'https://cases.example/app/sign-in',
  );
  expect(readServerSettings({ ...GOOGLE, HOST: '::1' }).publicUrl).toBe('http://[::1]:8080');
});

test('every missing setting is named', () => {
  expect(() => readServerSettings({})).toThrow(
    'GOOGLE_CLIENT_ID must be set.\nGOOGLE_CLIENT_SECRET must be set.',
  );
  expect(() => readDatabaseUrl({})).toThrow('DATABASE_URL must be set.');
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['HOST', 'no such host'],
  ['PUBLIC_URL', 'cases.example'],
  ['PUBLIC_URL', 'https://cases.example/fleet'],
  ['APP_RETURN_URLS', 'vehiclecases://sign-in, nonsense'],
  ['TRUST_PROXY', 'true'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['LOG_LEVEL', 'loud'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readServerSettings({ ...GOOGLE, [name]: value })).toThrow(`${name} must`);
});

test('a wrong database address is not repeated, since it may hold a password', () => {
  expect(() => readDatabaseUrl({ DATABASE_URL: 'mysql://u:hunter2@db/x' })).toThrow(
    /^(?!.*hunter2)DATABASE_URL/,
  );
});

test('a plain-HTTP issuer is taken only when everything is on loopback', () => {
  const local = { ...GOOGLE, GOOGLE_ISSUER: 'http://localhost:9000' };
  expect(readServerSettings(local).google.issuer).toBe('http://localhost:9000');
  for (const change of [
    { GOOGLE_ISSUER: 'http://127.0.0.1.example' },
    { HOST: '0.0.0.0', PUBLIC_URL: 'http://localhost:8080' },
    { PUBLIC_URL: 'https://cases.example' },
  ]) {
    expect(() => readServerSettings({ ...local, ...change })).toThrow('GOOGLE_ISSUER must use https');
  }
});

test('photos go to a folder, unless any S3 setting is given, and then all are needed', () => {
  const bucket = { S3_BUCKET_URL: 'https://s3.example/photos/', S3_ACCESS_KEY_ID: 'a' };
  expect(readPhotoSettings({})).toEqual({ folder: './data/photos' });
  expect(() => readPhotoSettings(bucket)).toThrow('S3_SECRET_ACCESS_KEY must be set.');
  expect(readPhotoSettings({ ...bucket, S3_SECRET_ACCESS_KEY: 'b' })).toEqual({
    bucketUrl: 'https://s3.example/photos',
    region: 'us-east-1',
    accessKeyId: 'a',
    secretAccessKey: 'b',
  });
});

import { isIP } from 'node:net';
import { z } from 'zod';
import { mailSchema, type MailSettings } from './mail-settings';

type Environment = Record<string, string | undefined>;

/** Its message names each setting that is missing or wrong, and is meant for the operator. */
class SettingsError extends Error {
  override readonly name = 'SettingsError';
}

export interface ServerSettings {
  host: string;
  port: number;
  /** Without a trailing slash. */
  publicUrl: string;
  google: { clientId: string; clientSecret: string; issuer: string };
  returnUrls: string[];
  /** Addresses and ranges whose forwarded address is believed. */
  trustedProxies: string[];
  rateLimitPerMinute: number;
  logLevel: string;
  /** Null when no mail is sent. */
  mail: MailSettings | null;
}

interface BucketSettings {
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export type PhotoSettings = { folder: string } | BucketSettings;

const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'];
const PROXY_RANGE_NAMES = ['loopback', 'linklocal', 'uniquelocal'];

const required = z.string('must be set');
const webAddress = required.pipe(z.url({ protocol: /^https?$/, error: 'must be an http or https address' }));
const baseAddress = webAddress.transform((url) => url.replace(/\/+$/, ''));
const list = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));

function wholeNumber(min: number, max: number): z.ZodType<number> {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
}

const databaseSchema = z.object({
  DATABASE_URL: required.regex(
    /^postgres(ql)?:\/\//,
    'must look like postgres://user:password@host/database',
  ),
});

const serverSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(8080),
  PUBLIC_URL: baseAddress
    .refine((url) => /^https?:\/\/[^/?#@]+$/.test(url), 'must be a scheme and a host, with no path')
    .optional(),
  GOOGLE_CLIENT_ID: required,
  GOOGLE_CLIENT_SECRET: required,
  GOOGLE_ISSUER: webAddress.default('https://accounts.google.com'),
  APP_RETURN_URLS: list
    .refine((urls) => urls.every((url) => URL.canParse(url)), 'must be whole addresses, separated by commas')
    .optional(),
  TRUST_PROXY: list
    .refine((ranges) => ranges.every(isProxyRange), 'must be IP addresses or ranges, separated by commas')
    .default([]),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1, 1_000_000_000).default(1200),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
});

const s3Schema = z.object({
  S3_BUCKET_URL: baseAddress,
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: required,
  S3_SECRET_ACCESS_KEY: required,
});

export function readDatabaseUrl(environment: Environment): string {
  return read(databaseSchema, environment).DATABASE_URL;
}

export function readServerSettings(environment: Environment): ServerSettings {
  const given = read(serverSchema, environment);
  const { HOST: host, PORT: port, GOOGLE_ISSUER: issuer } = given;
  const publicUrl = given.PUBLIC_URL ?? `http://${isIP(host) === 6 ? `[${host}]` : host}:${port}`;
  if (!URL.canParse(publicUrl)) throw new SettingsError('HOST must be a host name or an IP address.');
  const hosts = [host, new URL(publicUrl).hostname, new URL(issuer).hostname];
  if (new URL(issuer).protocol === 'http:' && !hosts.every(isLoopback)) {
    throw new SettingsError('GOOGLE_ISSUER must use https, unless it, HOST and PUBLIC_URL are all loopback.');
  }
  return {
    host,
    port,
    publicUrl,
    google: { clientId: given.GOOGLE_CLIENT_ID, clientSecret: given.GOOGLE_CLIENT_SECRET, issuer },
    returnUrls: given.APP_RETURN_URLS ?? ['vehiclecases://sign-in', `${publicUrl}/app/sign-in`],
    trustedProxies: given.TRUST_PROXY,
    rateLimitPerMinute: given.RATE_LIMIT_PER_MINUTE,
    logLevel: given.LOG_LEVEL,
    mail: readMailSettings(environment),
  };
}

function readMailSettings(environment: Environment): MailSettings | null {
  if (!environment.SMTP_URL?.trim()) return null;
  const { SMTP_URL: server, MAIL_FROM: from } = read(mailSchema, environment);
  return { ...server, from, requireTLS: !isLoopback(server.host) };
}

export function readPhotoSettings(environment: Environment): PhotoSettings {
  const usesS3 = Object.keys(s3Schema.shape).some((name) => environment[name]?.trim());
  if (!usesS3) return { folder: environment.PHOTO_DIR?.trim() || './data/photos' };
  const given = read(s3Schema, environment);
  return {
    bucketUrl: given.S3_BUCKET_URL,
    region: given.S3_REGION,
    accessKeyId: given.S3_ACCESS_KEY_ID,
    secretAccessKey: given.S3_SECRET_ACCESS_KEY,
  };
}

/** An empty setting is the same as none. Messages leave out the values, since some are secret. */
function read<Schema extends z.ZodObject>(schema: Schema, environment: Environment): z.output<Schema> {
  const values = Object.keys(schema.shape).map((name) => [name, environment[name]?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(values));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`);
  throw new SettingsError([...new Set(problems)].join('\n'));
}

function isLoopback(host: string): boolean {
  return ['localhost', '::1', '[::1]'].includes(host) || (isIP(host) === 4 && host.startsWith('127.'));
}

function isProxyRange(range: string): boolean {
  return (
    PROXY_RANGE_NAMES.includes(range) ||
    isIP(range) !== 0 ||
    z.cidrv4().or(z.cidrv6()).safeParse(range).success
  );
}

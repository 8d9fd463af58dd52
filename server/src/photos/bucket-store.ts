import { createHash } from 'node:crypto';
import { AwsClient } from 'aws4fetch';
import { sha256 } from '../platform/hash';
import type { PhotoSettings } from '../platform/settings';
import { storeFailure, type PhotoStore } from './store';

const TIMEOUT_MS = 10_000;

export type Bucket = Exclude<PhotoSettings, { folder: string }>;

/** Keeps photos in an S3-compatible bucket that exists. */
export function bucketStore({ bucketUrl, ...credentials }: Bucket): PhotoStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });
  const base = bucketUrl.replace(/\/+$/, '');

  async function send(method: string, key: string, body?: Buffer): Promise<Buffer | null> {
    // With the digest signed, the store refuses bytes that were damaged on the way.
    const headers = new Headers({ 'X-Amz-Content-Sha256': sha256(body ?? '') });
    // A bucket with Object Lock takes no object without it.
    if (body) headers.set('Content-MD5', createHash('md5').update(body).digest('base64'));
    try {
      const response = await client.fetch(`${base}/${key}`, {
        method,
        body: body && new Uint8Array(body),
        headers,
        redirect: 'manual',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      const answer = Buffer.from(await response.arrayBuffer());
      if (response.ok) return answer;
      const code = /<Code>(\w+)<\/Code>/.exec(answer.toString())?.[1];
      if (code === 'NoSuchKey' && method !== 'PUT') return null;
      throw new Error(`${method} was answered with ${response.status} ${code ?? response.statusText}`);
    } catch (cause) {
      throw storeFailure(bucketUrl, cause);
    }
  }

  return {
    put: async (key, bytes) => void (await send('PUT', key, bytes)),
    get: (key) => send('GET', key),
    remove: async (key) => void (await send('DELETE', key)),
  };
}

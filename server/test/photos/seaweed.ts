import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import getPort from 'get-port';
import { vi } from 'vitest';
import type { Bucket } from '../../src/photos/bucket-store';

const KEYS = { accessKeyId: 'sample-key', secretAccessKey: 'sample-secret' };
const PORT_FLAGS = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [
  `-${part}.port`,
  `-${part}.port.grpc`,
]);

export interface Seaweed {
  bucket: Bucket;
  stop(): Promise<void>;
}

/** Runs SeaweedFS (`weed` on PATH) on loopback, with one bucket that needs a signature. */
export async function startSeaweed(): Promise<Seaweed> {
  const dir = await mkdtemp(join(tmpdir(), 'seaweed-'));
  const credentials = [{ accessKey: KEYS.accessKeyId, secretKey: KEYS.secretAccessKey }];
  const identities = [{ name: 'sample', credentials, actions: ['Admin', 'Read', 'Write', 'List'] }];
  await writeFile(join(dir, 's3.json'), JSON.stringify({ identities }));
  const ports = await Promise.all(PORT_FLAGS.map(() => getPort({ host: '127.0.0.1' })));
  const flags = [
    ...PORT_FLAGS.map((flag, place) => `${flag}=${ports[place]}`),
    ...['-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-master.telemetry=false', '-master.peers=none'],
    ...['-s3', '-s3.config=s3.json', '-s3.port.iceberg=0', `-dir=${dir}`, '-master.volumeSizeLimitMB=16'],
    ...[`-s3.localSocket=${dir}/s3.sock`, `-filer.localSocket=${dir}/filer.sock`],
  ];
  const weed = spawn('weed', ['server', ...flags], { cwd: dir, stdio: 'ignore' });
  await once(weed, 'spawn');
  const exited = once(weed, 'exit');

  async function stop(): Promise<void> {
    weed.kill('SIGKILL');
    await exited;
    await rm(dir, { recursive: true, force: true });
  }

  const bucket = { ...KEYS, region: 'us-east-1', bucketUrl: `http://127.0.0.1:${ports[0]}/photos` };
  try {
    await vi.waitFor(() => createBucket(bucket), { timeout: 90_000, interval: 250 });
  } catch (error) {
    await stop();
    throw error;
  }
  return { bucket, stop };
}

async function createBucket({ bucketUrl, ...credentials }: Bucket): Promise<void> {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 0 });
  const response = await client.fetch(bucketUrl, { method: 'PUT' });
  if (!response.ok) throw new Error(await response.text());
  // A new cluster takes one write, then holds the next until it is 15 s old.
  for (const key of ['first', 'second'])
    await client.fetch(`${bucketUrl}/${key}`, { method: 'PUT', body: key });
}

import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { onTestFinished, vi } from 'vitest';

const CLI = fileURLToPath(new URL('../../src/cli.ts', import.meta.url));

export const THROUGH_NPM = ['npm', 'run', '-s', '--no-update-notifier', 'cli', '--'];
const DIRECTLY = [process.execPath, '--import', 'tsx', CLI];

export type Env = Record<string, string | undefined>;

export interface Ending {
  code: number | null;
  stdout: string;
  stderr: string;
}

/** `vehicle-cases` as a process of its own, with only the given settings. It never outlives its test. */
export class Program {
  stdout = '';
  stderr = '';
  readonly ended: Promise<Ending>;
  private readonly child: ChildProcess;

  constructor(args: string[], env: Env, [command = '', ...lead] = DIRECTLY) {
    const { PATH, TMPDIR } = process.env;
    this.child = spawn(command, [...lead, ...args], {
      env: { PATH, TMPDIR, ...env },
    });
    this.child.stdout?.setEncoding('utf8').on('data', (text: string) => (this.stdout += text));
    this.child.stderr?.setEncoding('utf8').on('data', (text: string) => (this.stderr += text));
    this.ended = once(this.child, 'close').then(([code]) => ({
      code,
      stdout: this.stdout,
      stderr: this.stderr,
    }));
    onTestFinished(async () => void (await this.stop('SIGKILL')));
  }

  get pid(): number | undefined {
    return this.child.pid;
  }

  /** The first match in its output. It fails, with that output, if the process ends first. */
  async printed(pattern: RegExp): Promise<string> {
    const match = (): string | undefined => pattern.exec(this.stdout)?.[0];
    await vi.waitUntil(() => match() ?? this.child.exitCode !== null, { timeout: 100_000, interval: 20 });
    const found = match();
    if (found === undefined)
      throw new Error(`It ended without printing ${pattern}:\n${this.stdout}${this.stderr}`);
    return found;
  }

  stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<Ending> {
    this.child.kill(signal);
    return this.ended;
  }
}

export function run(args: string[], env: Env): Promise<Ending> {
  return new Program(args, env).ended;
}

/** On a connection of its own, as `psql` would run it. */
export async function query(url: string, text: string): Promise<unknown[]> {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(text).finally(() => client.end())).rows;
}

export function lastLine({ stdout }: Ending): string {
  return stdout.trimEnd().split('\n').at(-1) ?? '';
}

export async function scratchFolder(): Promise<string> {
  const path = await mkdtemp(join(tmpdir(), 'vehicle-cases-'));
  onTestFinished(() => rm(path, { recursive: true, force: true }));
  return path;
}

/** Holds a loopback port until it is let go. */
export async function holdPort(): Promise<{ port: string; letGo: () => Promise<void> }> {
  const holder = createServer().listen(0, '127.0.0.1').unref();
  await once(holder, 'listening');
  return {
    port: String((holder.address() as AddressInfo).port),
    letGo: async () => void (await once(holder.close(), 'close')),
  };
}

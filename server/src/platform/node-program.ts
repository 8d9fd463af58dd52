import { execFile } from 'node:child_process';
import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { FairQueue } from './fair-queue';

const LIMITS = { timeout: 20_000, maxBuffer: 16 * 1024 * 1024, killSignal: 'SIGKILL' } as const;
// Has glibc give large blocks back as soon as they are freed, and lets each thread use what another has freed.
const ENVIRONMENT = { MALLOC_MMAP_THRESHOLD_: '131072', MALLOC_ARENA_MAX: '1' };
// These short programs are no quicker for V8's 32 MB of space for new objects, or for its helper threads.
const NODE_OPTIONS = ['--max-semi-space-size=1', '--single-threaded'];

/** Where a request waits to call `runNode`. The server has one child at a time, so their memory never adds up. */
export const childProcesses = new FairQueue({ running: 1, runningEach: 1, waitingEach: Infinity });

/**
 * The path and Node's options for a program that lies beside the module at `besideUrl`. The package runs as
 * JavaScript, and a checkout as TypeScript. Each program is an entry point in `scripts/build-server.ts`.
 */
export function nodeProgram(name: string, besideUrl: string): { path: string; execArgv: string[] } {
  const extension = extname(besideUrl);
  return {
    path: fileURLToPath(new URL(name + extension, besideUrl)),
    execArgv: extension === '.ts' ? ['--import', 'tsx'] : [],
  };
}

/** Runs Node on this input, with limits on its time and output and none of the server's settings. Gives its output. */
export async function runNode(args: string[], input: Buffer): Promise<Buffer> {
  const running = promisify(execFile)(process.execPath, [...NODE_OPTIONS, ...args], {
    ...LIMITS,
    env: ENVIRONMENT,
    encoding: 'buffer',
  });
  // A program that ends early closes the pipe, and its exit tells why.
  running.child.stdin!.on('error', () => null).end(input);
  return (await running).stdout;
}

import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { buildSync } from 'esbuild';
import { HASHED_FILE, SERVICE_WORKER } from '../server/src/platform/web-app';

const SOURCE = join(import.meta.dirname, '../mobile/service-worker/index.ts');
const NEVER_ASKED_FOR = /\.(gz|br|map)$|^metadata\.json$/;

/** Writes the service worker of a finished web build. It names every file, so it changes when any of them does. */
export function buildServiceWorker(folder: string): void {
  const files = readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => relative(folder, join(parentPath, name)).replaceAll(sep, '/'))
    .filter((path) => path !== SERVICE_WORKER && !NEVER_ASKED_FOR.test(path))
    .sort()
    .map((path) => {
      const hash = sha256(readFileSync(join(folder, path)));
      return {
        url: `/app/${path}`,
        // Without one, the browser may take its own copy.
        revision: HASHED_FILE.test(path) ? null : hash,
        // While servers of two releases answer, an install fails and is tried again, rather than mixing them.
        integrity: `sha256-${hash}`,
      };
    });
  buildSync({
    entryPoints: [SOURCE],
    outfile: join(folder, SERVICE_WORKER),
    bundle: true,
    minify: true,
    define: {
      RELEASE: JSON.stringify({ id: sha256(JSON.stringify(files)), files }),
      'process.env.NODE_ENV': '"production"',
    },
  });
}

function sha256(content: Buffer | string): string {
  return createHash('sha256').update(content).digest('base64');
}

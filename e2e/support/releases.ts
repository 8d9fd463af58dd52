import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildServiceWorker } from '../../scripts/build-service-worker';

const SCRIPT_HASH = /[\da-f]{32}(?=\.js)/g;

/**
 * Turns a web build into that of another release: every script gets a new address, and the old ones go. The page
 * names the release in `data-release`. Gives the addresses that have gone.
 */
export function replaceRelease(folder: string, name: string): string[] {
  const salt = randomBytes(4).toString('hex');
  const renamed = (text: string): string =>
    text.replace(SCRIPT_HASH, (hash) => salt + hash.slice(salt.length));
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' });
  for (const file of files.filter((path) => /\.(gz|br)$/.test(path))) rmSync(join(folder, file));
  for (const file of files.filter((path) => /\.(js|html)$/.test(path))) {
    const text = renamed(readFileSync(join(folder, file), 'utf8'));
    rmSync(join(folder, file));
    const marked = file.endsWith('.html')
      ? text.replace(/<html( data-release="\w+")?/, `<html data-release="${name}"`)
      : text;
    writeFileSync(join(folder, renamed(file)), marked);
  }
  buildServiceWorker(folder);
  return files.filter((path) => path.endsWith('.js') && renamed(path) !== path).map((path) => `/app/${path}`);
}

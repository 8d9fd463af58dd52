import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const PARTS = 6;
const SCRIPT_TAG = /<script src="\/app\/([^"]+)" defer><\/script>/;
const BEFORE_MODULE = /^(?=__d\(function\()/m;

/**
 * Cuts the page's script into parts that run in the same order. A browser compiles each script on one thread, and
 * can show nothing until that is done.
 */
export function splitFirstScript(folder: string): void {
  const pageFile = join(folder, 'index.html');
  const page = readFileSync(pageFile, 'utf8');
  const [tag, path] = SCRIPT_TAG.exec(page)! as string[] as [string, string];
  const script = readFileSync(join(folder, path), 'utf8');
  const parts: string[] = Array(PARTS).fill('');
  let offset = 0;
  for (const module of script.split(BEFORE_MODULE)) {
    parts[Math.floor((offset / script.length) * PARTS)] += module;
    offset += module.length;
  }
  const tags = parts.map((part, place) => {
    const partPath = path.replace('index-', `index-${place + 1}-of-${PARTS}-`);
    writeFileSync(join(folder, partPath), part);
    return tag.replace(path, partPath);
  });
  rmSync(join(folder, path));
  writeFileSync(pageFile, page.replace(tag, tags.join('')));
}

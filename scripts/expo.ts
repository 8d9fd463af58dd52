import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';

const MOBILE = resolve(import.meta.dirname, '../mobile');

/** Runs `expo export`. Its output is shown only when it fails. */
export function exportApp(args: string[]): void {
  const cli = createRequire(`${MOBILE}/`).resolve('expo/bin/cli');
  const { status, stdout, stderr } = spawnSync(process.execPath, [cli, 'export', ...args], {
    cwd: MOBILE,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    maxBuffer: 64_000_000,
  });
  if (status !== 0) throw new Error(`expo export failed:\n${stdout}\n${stderr}`);
}

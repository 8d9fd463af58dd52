// Bundles the server for the package. The package's own dependencies are installed, not bundled.
import { rmSync } from 'node:fs';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

rmSync('dist/server', { recursive: true, force: true });
await build({
  entryPoints: {
    cli: 'server/src/cli.ts',
    'table-process': 'server/src/admin/import/table-process.ts',
    'decode-process': 'server/src/photos/decode-process.ts',
    'audit-process': 'server/src/commands/audit-process.ts',
  },
  outdir: 'dist/server',
  bundle: true,
  // Keeps the trial in a file of its own, which `serve` never loads.
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(manifest.dependencies),
});

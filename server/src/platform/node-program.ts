import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';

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

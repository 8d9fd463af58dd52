import type { ExecFileException } from 'node:child_process';
import { MAX_IMPORT_ROWS, refusal, type MessageKey } from '@vehicle-cases/domain';
import { refuse } from '../../platform/errors';
import { childProcesses, nodeProgram, runNode } from '../../platform/node-program';
import type { Table, TableOrRefusal } from './table';

const MAX_HEAP_MB = 192;
const TOO_LARGE: MessageKey[] = ['import_rows', 'import_unpacked'];

const { path, execArgv } = nodeProgram('table-process', import.meta.url);
const PROGRAM = [...execArgv, `--max-old-space-size=${MAX_HEAP_MB}`, path, String(MAX_IMPORT_ROWS)];

/**
 * Reads a file in a process of its own, one file at a time. A small workbook can describe billions of cells, and
 * the libraries work without a pause, so neither the server's memory nor its other requests are put at stake.
 */
export async function readTableApart(bytes: Buffer, orgId: string): Promise<Table> {
  const table = await childProcesses.run(orgId, () => runReader(bytes));
  if ('rows' in table) return table;
  refuse(refusal(TOO_LARGE.includes(table.refused) ? 'too_large' : 'invalid_input', table.refused));
}

async function runReader(bytes: Buffer): Promise<TableOrRefusal> {
  try {
    return JSON.parse((await runNode(PROGRAM, bytes)).toString()) as TableOrRefusal;
  } catch (error) {
    const { signal, code } = error as ExecFileException;
    if (signal || code === 'ERR_CHILD_PROCESS_STDIO_MAXBUFFER') return { refused: 'import_unpacked' };
    throw error;
  }
}

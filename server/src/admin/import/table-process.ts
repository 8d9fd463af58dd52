// The program that `readTableApart` starts: a file on standard input, and its table as JSON on standard output.
import { buffer } from 'node:stream/consumers';
import { readTable, type TableOrRefusal } from './table';

const table = await readTable(await buffer(process.stdin), Number(process.argv[2])).catch(
  (): TableOrRefusal => ({ refused: 'import_unreadable' }),
);
process.stdout.write(JSON.stringify(table));

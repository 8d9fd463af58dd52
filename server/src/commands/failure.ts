import { messageText } from '@vehicle-cases/domain';
import pg from 'pg';
import { DatabaseUnavailable } from '../db/engine';
import { PhotoStoreError } from '../photos/store';
import { Refused } from '../platform/errors';

/** Why a command failed, for its operator. Faults of the system get the name of the setting behind them. */
export function failureText(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if (error instanceof DatabaseUnavailable || error instanceof pg.DatabaseError)
    return `DATABASE_URL: ${error.message}`;
  if (error instanceof PhotoStoreError) {
    const setting = process.env.S3_BUCKET_URL?.trim() ? 'S3_BUCKET_URL' : 'PHOTO_DIR';
    return error.message.startsWith(setting) ? error.message : `${setting}: ${error.message}`;
  }
  if (error instanceof Refused) return refusalText(error);
  const { syscall, code, port } = error as NodeJS.ErrnoException & { port?: number };
  if (syscall === 'listen' && code === 'EADDRINUSE')
    return `PORT: ${port} is in use. Set PORT to a free port.`;
  if (syscall === 'listen' && code === 'EACCES') return `PORT: this user may not listen on ${port}.`;
  if (syscall === 'listen' || syscall === 'getaddrinfo')
    return `HOST: this machine has no such address (${code}).`;
  return error.message;
}

/** A command's options are the fields of the API, spelled with hyphens. */
function refusalText({ refusal }: Refused): string {
  const problems = Object.entries(refusal.fields ?? {}).map(
    ([field, problem]) => `--${field.replaceAll('_', '-')}: ${messageText(problem, 'en')}`,
  );
  return problems.join('\n') || messageText(refusal.message, 'en');
}

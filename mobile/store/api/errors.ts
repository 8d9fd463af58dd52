import { ApiRefusal, ApiUnreachable } from '@vehicle-cases/client';
import { i18n } from '@/lib/i18n';

/** What to tell the user about a failed call. */
export function errorText(error: unknown): string {
  if (error instanceof ApiRefusal) return error.message;
  return i18n.t(`common.errors.${error instanceof ApiUnreachable ? error.reason : 'unexpected'}`);
}

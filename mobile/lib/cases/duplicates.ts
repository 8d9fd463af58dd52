import { DUPLICATE_REASON, type CaseRow } from '@vehicle-cases/domain';
import type { TFunction } from 'i18next';
import { translated } from '../common/names';

type Outcome = Pick<CaseRow, 'duplicate_of' | 'main_case_outcome'>;

/** A duplicate is stored as rejected, but it reads as how its fault stands. Null where Rejected is the truth. */
export function duplicateStatus({ duplicate_of, main_case_outcome }: Outcome): 'open' | 'resolved' | null {
  return duplicate_of === null || main_case_outcome === 'rejected' ? null : (main_case_outcome ?? 'open');
}

/** The server's own reason for a duplicate is in English, and is shown in the reader's language. */
export function rejectReason(
  row: Pick<CaseRow, 'duplicate_of' | 'reject_reason'>,
  t: TFunction,
): string | null {
  const isFixed = row.duplicate_of !== null && row.reject_reason === DUPLICATE_REASON;
  return isFixed ? t('handling.duplicate.status.open') : translated(row.reject_reason, t);
}

import type { ErasureRequest } from '@vehicle-cases/domain';
import { refreshOpenedRows } from '../admin/sources';
import { api, refreshMembership } from '../api';
import { confirmedByReading, hasValues } from '../api/lost-answer';
import { rememberCase } from '../cases/cache';

/** Sending it again after a lost answer changes nothing more. */
export async function eraseFromCase(caseId: string, request: ErasureRequest): Promise<void> {
  rememberCase(await api.erase(caseId, request));
  refreshMembership();
}

export async function anonymiseMember(id: string): Promise<void> {
  const { anonymise, get } = api.members;
  await confirmedByReading(anonymise(id), () => get(id), hasValues({ erased: 'name' }));
  refreshMembership();
  await refreshOpenedRows();
}

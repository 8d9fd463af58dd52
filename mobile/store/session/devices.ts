import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { SessionRow } from '@vehicle-cases/domain';
import { api, sessionKeys } from '../api';
import { confirmedRemoval } from '../api/lost-answer';
import { queryClient } from '../query/query-client';

export function useOwnSessions(): UseQueryResult<SessionRow[]> {
  return useQuery({ queryKey: sessionKeys.own, queryFn: listSessions, gcTime: 0 });
}

export async function endOtherSession(id: string): Promise<void> {
  await confirmedRemoval(api.auth.endSession(id), async () =>
    (await listSessions()).find((row) => row.id === id),
  );
  await queryClient.invalidateQueries({ queryKey: sessionKeys.own });
}

async function listSessions(): Promise<SessionRow[]> {
  return (await api.auth.sessions()).items;
}

import { ApiRefusal } from '@vehicle-cases/client';
import { onResumeOrNetworkChange } from '@/lib/device/app-state';
import { readRetiredTokens, writeRetiredTokens } from '@/lib/session/token';
import { apiFor } from '../api';
import { onReconnect } from '../api/connection';

/** Ends a session on the server: now, or else when it can next be reached. It settles after the first try. */
export async function retireSession(token: string | null): Promise<void> {
  if (token === null) return;
  writeRetiredTokens([...readRetiredTokens(), token]);
  await endRetiredSessions();
}

export function watchRetiredSessions(): () => void {
  void endRetiredSessions();
  const stops = [
    onReconnect(() => void endRetiredSessions()),
    onResumeOrNetworkChange(() => void endRetiredSessions()),
  ];
  return () => stops.forEach((stop) => stop());
}

async function endRetiredSessions(): Promise<void> {
  for (const token of readRetiredTokens()) {
    if (await endOnServer(token)) writeRetiredTokens(readRetiredTokens().filter((other) => other !== token));
  }
}

function endOnServer(token: string): Promise<boolean> {
  return apiFor(token)
    .auth.signOut()
    .then(
      () => true,
      (error: unknown) => error instanceof ApiRefusal && error.status === 401,
    );
}

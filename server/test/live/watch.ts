import type { CaseNotice } from '@vehicle-cases/domain';
import { onTestFinished, vi } from 'vitest';

export interface Watch {
  response: Response;
  /** All that has arrived so far. */
  text: string;
  ended: boolean;
  cases(): CaseNotice[];
  hangUp(): void;
}

/** Opens the stream over a real socket, and keeps reading it until the test ends. */
export async function watch(server: { url: string }, { token }: { token: string }): Promise<Watch> {
  const connection = new AbortController();
  const headers = { Authorization: `Bearer ${token}` };
  const response = await fetch(`${server.url}/cases/stream`, { headers, signal: connection.signal });
  const watching: Watch = {
    response,
    text: '',
    ended: false,
    cases: () =>
      [...watching.text.matchAll(/event: case\ndata: (.*)\n\n/g)].map(([, data]) => JSON.parse(data!)),
    hangUp: () => connection.abort(),
  };
  async function read(): Promise<void> {
    for await (const chunk of response.body!) watching.text += Buffer.from(chunk).toString();
  }
  const finish = (): boolean => (watching.ended = true);
  read().then(finish, finish);
  onTestFinished(watching.hangUp);
  return watching;
}

/** Gives up before a heartbeat is due, so that only a notice can have met the expectation. */
export function soon(expectation: () => unknown): Promise<unknown> {
  return vi.waitFor(expectation, { timeout: 12_000, interval: 20 });
}

import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import type { CaseNotice } from '@vehicle-cases/domain';
import { onTestFinished, vi } from 'vitest';

export interface Watch {
  response: { status?: number; headers: IncomingMessage['headers'] };
  /** All that has arrived so far. */
  text: string;
  ended: boolean;
  cases(): CaseNotice[];
  hangUp(): void;
}

/** Opens the stream over a real socket, and keeps reading it until the test ends. */
export async function watch(server: { url: string }, { token }: { token: string }): Promise<Watch> {
  // After an abort, fetch opens a spare connection, and the server would wait a minute for it when closing.
  const request = get(`${server.url}/cases/stream`, {
    headers: { Authorization: `Bearer ${token}` },
    agent: false,
  });
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  const watching: Watch = {
    response: { status: response.statusCode, headers: response.headers },
    text: '',
    ended: false,
    cases: () =>
      [...watching.text.matchAll(/event: case\ndata: (.*)\n\n/g)].map(([, data]) => JSON.parse(data!)),
    hangUp: () => void request.destroy(),
  };
  async function read(): Promise<void> {
    for await (const chunk of response.setEncoding('utf8')) watching.text += chunk;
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

import { ApiRefusal, ApiUnreachable } from '@vehicle-cases/client';
import { useEffect, useState } from 'react';
import { newId } from '@/lib/common/ids';
import { cacheStorage } from '@/lib/storage/stores';

const UNANSWERED_ID = 'unanswered-create';

/** All that one form does to create one thing, however often it is sent and whatever is mended in between. */
export interface CreateAttempt {
  /** After a lost answer, the server gives what it made the first time, which may differ from the form. */
  send<Row>(create: (clientId: string) => Promise<Row>): Promise<Row>;
  /** What is sent next is a new thing. */
  restart(): void;
  /**
   * Makes the `client_id` outlast a reload, for a thing with no name that would show it to exist already.
   * True while the id is one from before a reload.
   */
  keepAcrossReload(): boolean;
}

/** Leaving the form ends the attempt. */
export function useCreateAttempt(): CreateAttempt {
  const [attempt] = useState(newCreateAttempt);
  useEffect(() => () => cacheStorage.removeItem(UNANSWERED_ID), []);
  return attempt;
}

function newCreateAttempt(): CreateAttempt {
  const idBeforeReload = cacheStorage.getItem(UNANSWERED_ID);
  let clientId = newId();
  let isKept = false;

  function restart(): void {
    clientId = newId();
    if (isKept) cacheStorage.setItem(UNANSWERED_ID, clientId);
  }

  return {
    restart,
    keepAcrossReload() {
      if (!isKept) clientId = idBeforeReload ?? clientId;
      isKept = true;
      cacheStorage.setItem(UNANSWERED_ID, clientId);
      return clientId === idBeforeReload;
    },
    send: (create) =>
      create(clientId).catch((error: unknown) => {
        // What the lost answer held has been revoked since.
        if (!isRefusal(error, 'client_id_reused')) throw error;
        restart();
        return create(clientId);
      }),
  };
}

/** A change whose answer is lost has succeeded if a fresh read shows it. */
export async function confirmedByReading<Row>(
  change: Promise<Row>,
  read: () => Promise<Row>,
  isDone: (row: Row) => boolean,
): Promise<Row> {
  try {
    return await change;
  } catch (error) {
    if (!(error instanceof ApiUnreachable)) throw error;
    const row = await read().catch(() => Promise.reject(error));
    if (!isDone(row)) throw error;
    return row;
  }
}

/** What is gone already is no failure. */
export async function confirmedRemoval(removal: Promise<null>, find: () => Promise<unknown>): Promise<void> {
  await confirmedByReading<unknown>(removal.catch(nullIfMissing), find, (row) => !row);
}

export function nullIfMissing(error: unknown): null {
  if (!isRefusal(error, 'not_found')) throw error;
  return null;
}

export function hasValues(values: object): (row: object) => boolean {
  return (row) =>
    Object.entries(values).every(
      ([name, value]) => JSON.stringify(row[name as keyof typeof row]) === JSON.stringify(value),
    );
}

export function isRefusal(error: unknown, code: string): boolean {
  return error instanceof ApiRefusal && error.code === code;
}

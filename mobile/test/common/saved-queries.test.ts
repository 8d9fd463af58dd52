import { hashKey, type QueryKey } from '@tanstack/react-query';
import { cacheStorage } from '@/lib/storage/stores';
import { caseKeys } from '@/store/cases/keys';
import { queryClient } from '@/store/query/query-client';
import { endSession } from '@/store/session';

async function load(name: string, data: unknown, keep?: 'picker' | 'list' | 'case'): Promise<void> {
  await queryClient.fetchQuery({ queryKey: [name], queryFn: () => data, meta: { keep } });
}

function afterRestart(name: string): unknown {
  queryClient.clear();
  return queryClient.getQueryCache().build(queryClient, { queryKey: [name] }).state.data;
}

function openSaved(queryKey: QueryKey, stored: unknown): unknown {
  cacheStorage.setItem(`query:${hashKey(queryKey)}`, JSON.stringify(stored));
  return queryClient.getQueryCache().build(queryClient, { queryKey }).state.data;
}

afterEach(() => {
  queryClient.clear();
  jest.restoreAllMocks();
});

test('only a query that asks to be kept survives a restart, and of a list only the first page', async () => {
  await load('members', ['Kim']);
  await load('queue', { pages: ['first', 'second'], pageParams: [null, 'cursor'] }, 'list');

  expect(afterRestart('members')).toBeUndefined();
  expect(afterRestart('queue')).toEqual({ pages: ['first'], pageParams: [null] });
});

test('older cases make room for newer ones, and never push out a picker', async () => {
  await load('vehicles', ['ABC-123'], 'picker');
  for (let number = 1; number <= 13; number++) await load(`case ${number}`, number, 'case');

  expect(['case 1', 'case 2', 'case 13', 'vehicles'].map(afterRestart)).toEqual([
    undefined,
    2,
    13,
    ['ABC-123'],
  ]);
});

test('a case that is opened again counts as recent, though it has not changed', async () => {
  for (let number = 1; number <= 12; number++) await load(`case ${number}`, number, 'case');
  await load('case 1', 1, 'case');
  await load('case 13', 13, 'case');

  expect(['case 1', 'case 2'].map(afterRestart)).toEqual([1, undefined]);
});

const row = { id: 'case', number: 1, flags: ['overdue'] };
const pages = (item: object) => ({ pages: [{ items: [item], next_cursor: 'next' }], pageParams: [null] });

test.each<[QueryKey, object]>([
  [['cases', 'list', 'Cases', { status: ['open'] }], pages(row)],
  [['cases', 'detail', 'case'], { ...row, events: [{ type: 'created' }], photos: [{ id: 'photo' }] }],
  [['cases', 'overview', null], { overdue: 1, oldest_open: [row] }],
  [['pickers', 'vehicles'], [{ registration: 'ABC-123' }]],
  [['pickers', 'sla'], { critical: 4, high: 24, medium: 72, low: 168 }],
  [['admin-list', 'invites', ''], pages({ code: 'ACD234' })],
])('what 0.1.0 saved without a version opens whole: %j', (queryKey, stored) => {
  expect(openSaved(queryKey, stored)).toMatchObject(stored);
});

test('a copy that is damaged, or from a later version of the app, is not shown', () => {
  expect(openSaved(caseKeys.detail('damaged'), row)).toBeUndefined();
  expect(openSaved(caseKeys.list('Cases', {}), { saved_version: 1000, data: pages(row) })).toBeUndefined();
});

test('nothing is left after sign-out', async () => {
  await load('vehicles', ['ABC-123'], 'picker');
  endSession({ lost: false });

  expect(cacheStorage.keys()).toEqual([]);
  expect(queryClient.getQueryData(['vehicles'])).toBeUndefined();
});

test('full storage does not fail the query', async () => {
  jest.spyOn(cacheStorage, 'setItem').mockImplementation(() => {
    throw new Error('The storage is full');
  });
  await load('vehicles', ['ABC-123'], 'picker');

  expect(queryClient.getQueryData(['vehicles'])).toEqual(['ABC-123']);
});

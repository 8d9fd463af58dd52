import { QueryObserver } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { api } from '@/store/api';
import { caseKeys } from '@/store/cases/keys';
import { useLiveUpdates } from '@/store/cases/live-updates';
import { queryClient } from '@/store/query/query-client';
import { useSession } from '@/store/session';

const OFF_ROAD = ['vehicles', 'off-road'];
const NO_STOPS = { read_at: '2027-01-04T07:00:00.000Z', vehicles: [] };
const changeAt = (depot_id) => ({
  id: 'any',
  updated_at: '2027-01-04T07:30:00.000Z',
  listings: [{ depot_id, status: 'new', severity: null, assignee_id: null }],
});
const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
const stops = [];

function follow(role) {
  AppState.currentState = 'active';
  useSession.setState({ me: { membership: { id: 'me', role } } });
  const stream = jest.spyOn(api, 'follow').mockReturnValue(() => undefined);
  const { unmount } = renderHook(useLiveUpdates);
  return { ...stream.mock.lastCall[0], unmount };
}

/** Puts a query on screen. Gives the function that fetches it, whose first call is the screen's own. */
function show(queryKey, answer = async () => ({ items: [] })) {
  const queryFn = jest.fn(answer);
  stops.push(new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(() => undefined));
  return queryFn;
}

const queueAt = (depot, answer) => show(caseKeys.list('Home', { status: ['new'], depot }), answer);
const refetches = (...queries) => queries.map(({ mock }) => mock.calls.length - 1);

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  for (const stop of stops.splice(0)) stop();
  queryClient.clear();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('refetches what a notice concerns at once, and all after a bare notice or a gap', async () => {
  const { onCase, onRefetch } = follow('handler');
  const queues = [queueAt('north'), queueAt('south')];
  await pass(0);
  onCase(changeAt('east'));
  onCase(changeAt('north'));
  await pass(0);
  expect(refetches(...queues)).toEqual([1, 0]);
  onCase({ ...changeAt('east'), listings: undefined });
  await pass(2000);
  expect(refetches(...queues)).toEqual([2, 1]);
  onRefetch();
  await pass(0);
  expect(refetches(...queues)).toEqual([3, 2]);
});

it('refetches a list whose first answer was on its way when the notice came', async () => {
  const { onCase } = follow('handler');
  const queue = queueAt('north', () => new Promise((resolve) => setTimeout(resolve, 300, { items: [] })));
  onCase(changeAt('north'));
  await pass(1000);
  expect(refetches(queue)).toEqual([1]);
});

it('refetches at most every 600 ms, however busy the stream is', async () => {
  const { onCase } = follow('handler');
  const queue = queueAt('north');
  for (let elapsed = 0; elapsed < 2900; elapsed += 100) {
    await pass(100);
    onCase(changeAt('north'));
  }
  expect(refetches(queue)).toEqual([5]);
});

it('refetches for an alert only the lists that show its case', async () => {
  const { onAlerts } = follow('handler');
  const holding = (id) => async () => ({ pages: [{ items: [{ id, flags: [] }] }] });
  const queues = [queueAt('north', holding('told')), queueAt('south', holding('other'))];
  await pass(0);
  onAlerts({ case_id: 'told' });
  await pass(0);
  expect(refetches(...queues)).toEqual([1, 0]);
});

it("keeps the stopped vehicles from a notice's own vehicle, and reads them when it has none", async () => {
  const { onVehicle } = follow('handler');
  const list = show(OFF_ROAD, async () => NO_STOPS);
  const stopped = () => queryClient.getQueryData(OFF_ROAD).vehicles.map(({ id }) => id);
  const hear = (id, off_road_since) => onVehicle({ id, vehicle: { id, off_road_since } });
  await pass(0);
  hear('later', '2027-01-04T07:20:00.000Z');
  hear('earlier', '2027-01-04T07:10:00.000Z');
  expect(stopped()).toEqual(['earlier', 'later']);
  hear('earlier', null);
  expect([stopped(), refetches(list)]).toEqual([['later'], [0]]);
  onVehicle({ id: 'later' });
  await pass(0);
  expect([stopped(), refetches(list)]).toEqual([[], [1]]);
});

it.each([
  ['reporter', [4, 4, 4]],
  ['handler', [0, 4, 0]],
])(
  'in silence a %s refetches what the clock can change each minute, and all each fifth',
  async (role, early) => {
    const { unmount } = follow(role);
    const unstarted = { status: 'assigned', due_at: '2027-01-05T07:00:00.000Z', flags: [] };
    const queries = [
      queueAt('north'),
      show(caseKeys.list('Home', { assignee: 'me' }), async () => ({ items: [unstarted] })),
      show(OFF_ROAD, async () => NO_STOPS),
    ];
    await pass(299_000);
    expect(refetches(...queries)).toEqual(early);
    await pass(2000);
    unmount();
    await pass(600_000);
    expect(refetches(...queries)).toEqual(early.map((count) => count + 1));
  },
);

it.each(['reporter', 'handler'])(
  'a %s tries again within a minute whatever a notice failed to fetch',
  async (role) => {
    const { onCase, onVehicle, onAlerts } = follow(role);
    const keys = [caseKeys.list('Home', { depot: 'north' }), OFF_ROAD, ['alerts', 'newest']];
    const queries = keys.map((key) => show(key, async () => NO_STOPS));
    const statuses = () => keys.map((key) => queryClient.getQueryState(key).status);
    await pass(0);
    for (const query of queries) query.mockRejectedValueOnce(new Error('The server is busy'));
    onAlerts({ case_id: 'other' });
    onCase(changeAt('north'));
    onVehicle({ id: 'any' });
    await pass(59_000);
    expect(statuses()).toEqual(['error', 'error', 'error']);
    await pass(2000);
    expect(statuses()).toEqual(['success', 'success', 'success']);
  },
);

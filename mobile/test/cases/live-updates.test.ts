import { renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { api } from '@/store/api';
import { useLiveUpdates } from '@/store/cases/live-updates';
import { queryClient } from '@/store/query/query-client';

const NOTICE = { id: 'any', updated_at: '2027-01-04T07:30:00.000Z' };

function follow(): { refreshes: jest.SpyInstance; hearOfChange(): void; stop(): void } {
  AppState.currentState = 'active';
  const stream = jest.spyOn(api, 'follow').mockReturnValue(() => undefined);
  const refreshes = jest.spyOn(queryClient, 'invalidateQueries');
  const { unmount } = renderHook(useLiveUpdates);
  return { refreshes, hearOfChange: () => stream.mock.lastCall?.[0].onCase(NOTICE), stop: unmount };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('refreshes the cases and the vehicles off the road once a minute while the stream is silent, until it is stopped', async () => {
  const { refreshes, stop } = follow();
  await jest.advanceTimersByTimeAsync(59_999);
  expect(refreshes).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(60_001);
  const eachMinute = [[{ queryKey: ['cases'] }], [{ queryKey: ['vehicles', 'off-road'] }]];
  expect(refreshes.mock.calls).toEqual([...eachMinute, ...eachMinute]);

  stop();
  await jest.advanceTimersByTimeAsync(120_000);
  expect(refreshes).toHaveBeenCalledTimes(4);
});

it('refreshes at most every 2 s, however busy the stream is', async () => {
  const { refreshes, hearOfChange } = follow();
  for (let elapsed = 0; elapsed < 9000; elapsed += 100) {
    hearOfChange();
    await jest.advanceTimersByTimeAsync(100);
  }
  expect(refreshes).toHaveBeenCalledTimes(5);
});

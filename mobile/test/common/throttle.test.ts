import { throttle } from '@/lib/common/throttle';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('runs at once, and folds a burst into one more run after the rest', async () => {
  const work = jest.fn(() => Promise.resolve());
  const { request } = throttle(work, 2000);
  for (let count = 0; count < 50; count++) request();
  await jest.advanceTimersByTimeAsync(1999);
  expect(work).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(work).toHaveBeenCalledTimes(2);
});

it('waits for slow work, and carries on when it fails', async () => {
  const work = jest.fn(() => new Promise((_, reject) => setTimeout(reject, 9000)));
  const { request } = throttle(work, 2000);
  request();
  request();
  await jest.advanceTimersByTimeAsync(8999);
  expect(work).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(work).toHaveBeenCalledTimes(2);
});

it('drops a waiting request when stopped', async () => {
  const work = jest.fn(() => Promise.resolve());
  const { request, stop } = throttle(work, 2000);
  request();
  request();
  stop();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(work).toHaveBeenCalledTimes(1);
});

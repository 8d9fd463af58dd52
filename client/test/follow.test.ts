import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createHttpCaseApi } from '../src';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

const pass = (ms) => vi.advanceTimersByTimeAsync(ms);

/** Follows a pretend server, whose streams the test writes to. */
function following() {
  const server = { up: true, streams: [] };
  const fetch = async (_, { signal }) => {
    if (!server.up) throw new Error('refused');
    const start = (controller) =>
      server.streams.push({
        signal,
        send: (text) => controller.enqueue(new TextEncoder().encode(text)),
        end: () => controller.close(),
      });
    return new Response(new ReadableStream({ start }), { headers: { 'Content-Type': 'text/event-stream' } });
  };
  const follower = { onCase: vi.fn(), onRefetch: vi.fn() };
  const stop = createHttpCaseApi({ baseUrl: '', token: () => null, fetch }).follow(follower);
  return { server, stop, ...follower };
}

it('hands on notices split across chunks, and refetches on opening and after a gap', async () => {
  const { server, onCase, onRefetch } = following();
  server.streams[0].send(': hello\n\nevent: case\ndata: {"id":');
  server.streams[0].send('"7"}\n\nevent: gap\ndata: {}\n\n');
  await pass(30_000);
  expect(onCase.mock.calls).toEqual([[{ id: '7' }]]);
  expect(onRefetch).toHaveBeenCalledTimes(2);
});

it('ignores an event of a kind that only a newer server sends, and keeps the stream', async () => {
  const { server, onCase, onRefetch } = following();
  server.streams[0].send('event: trailer\ndata: not json\n\nevent: case\ndata: {"id":"7"}\n\n');
  await pass(30_000);
  expect(onCase.mock.calls).toEqual([[{ id: '7' }]]);
  expect(onRefetch).toHaveBeenCalledTimes(1);
});

it('polls every 4 s while the stream is down, which leaves a second for the fetch, and stops once it is back', async () => {
  const { server, onRefetch } = following();
  server.streams[0].send(': hello\n\n');
  await pass(0);
  onRefetch.mockClear();
  server.up = false;
  server.streams[0].end();
  await pass(20_000);
  expect(onRefetch).toHaveBeenCalledTimes(1 + 5);

  server.up = true;
  await pass(30_000);
  server.streams[1].send(': hello\n\n');
  await pass(0);
  onRefetch.mockClear();
  await pass(30_000);
  expect(onRefetch).not.toHaveBeenCalled();
});

it('polls while a proxy holds the first bytes back', async () => {
  const { onRefetch } = following();
  await pass(10_000);
  expect(onRefetch).toHaveBeenCalledTimes(2);
});

it('hangs up only after 40 s of silence', async () => {
  const { server } = following();
  const [stream] = server.streams;
  for (let beat = 0; beat < 5; beat++) {
    stream.send(': heartbeat\n\n');
    await pass(39_999);
  }
  expect(stream.signal.aborted).toBe(false);
  await pass(1001);
  expect(stream.signal.aborted).toBe(true);
  expect(server.streams).toHaveLength(2);
});

it('leaves nothing running once stopped', async () => {
  const { server, stop } = following();
  await pass(0);
  stop();
  await pass(0);
  expect(server.streams[0].signal.aborted).toBe(true);
  expect(vi.getTimerCount()).toBe(0);
});

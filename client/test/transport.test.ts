import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { createHttpCaseApi } from '../src';

afterEach(() => vi.useRealTimers());

async function apiAnsweredBy(answer, options = {}) {
  const server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  return createHttpCaseApi({
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    token: () => 'secret',
    ...options,
  });
}

it('sends the token, the language and the filters, and hears the server clock', async () => {
  const onServerTime = vi.fn();
  const echo = ({ url, headers }, reply) =>
    reply.setHeader('X-Server-Time', '2026-03-02T08:00:00.000Z').end(JSON.stringify({ url, headers }));
  const api = await apiAnsweredBy(echo, { language: () => 'sv', onServerTime });
  expect(
    await api.cases.list({ status: ['new', 'waiting'], q: '100% & a+b', depot: undefined }),
  ).toMatchObject({
    url: '/cases?status=new%2Cwaiting&q=100%25+%26+a%2Bb',
    headers: { authorization: 'Bearer secret', 'accept-language': 'sv' },
  });
  expect(await api.cases.get('a/b?c')).toMatchObject({ url: '/cases/a%2Fb%3Fc' });
  expect(onServerTime).toHaveBeenCalledWith(Date.parse('2026-03-02T08:00:00.000Z'));
});

it("turns the server's error into a typed refusal", async () => {
  const body = JSON.stringify({ code: 'rate_limited', message: 'Too fast' });
  const api = await apiAnsweredBy((_, reply) => reply.writeHead(429, { 'Retry-After': '7' }).end(body));
  await expect(api.auth.me()).rejects.toMatchObject({
    name: 'ApiRefusal',
    status: 429,
    code: 'rate_limited',
    message: 'Too fast',
    retryAfterSeconds: 7,
  });
});

it.each([
  ['a dropped link', (request) => request.socket.destroy()],
  ['a cut-off body', (_, reply) => reply.end('{"items": [')],
  ["a proxy's error page", (_, reply) => reply.writeHead(502).end('<h1>Bad gateway</h1>')],
  ["a captive portal's 401", (_, reply) => reply.writeHead(401).end('Log in to the hotel network')],
])('takes %s for an unreachable server', async (_, answer) => {
  const api = await apiAnsweredBy(answer);
  await expect(api.cases.list()).rejects.toMatchObject({ name: 'ApiUnreachable', reason: 'network' });
});

it.each([
  ['an ordinary call', 15_000, (api) => api.cases.list()],
  ['a photo upload', 120_000, (api) => api.photos.upload('case', 'photo', new Blob(['bytes']))],
])('gives %s %i ms, even when the body never settles', async (_, limit, call) => {
  vi.useFakeTimers();
  const fetch = async () => new Response(new ReadableStream());
  const failed = vi.fn();
  call(createHttpCaseApi({ baseUrl: '', token: () => null, fetch })).catch(failed);
  await vi.advanceTimersByTimeAsync(limit - 1);
  expect(failed).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalledWith(expect.objectContaining({ reason: 'timeout' }));
});

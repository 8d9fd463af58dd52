import { refusal } from '@vehicle-cases/domain';
import { z } from 'zod';
import { refuse } from '../platform/errors';
import { bearerOf, callerOf } from '../platform/guard';
import type { Routes } from '../platform/routes';
import type { LiveSessions } from '../platform/sessions';
import { OpenStreams } from './open-streams';
import { Stream } from './stream';
import type { ReadVehicles } from './vehicle-reader';

const HEARTBEAT_MS = 15_000;
// An app needs one. The rest is room for those that a reload or a change of network has left behind.
const MAX_STREAMS_IN_A_SESSION = 10;
const RETRY_SECONDS = 15;

const events = z.string().meta({
  description:
    '`case` with {id, updated_at} (and for staff, listings) for each change, ' +
    '`vehicle` with {id} (and for staff, vehicle) when its holds change, ' +
    '`alert` with {id, kind, case_id} for each of your alerts, `alerts_read` when you have read some, and `gap` when changes may have been missed',
});

interface Lookups {
  liveSessions: LiveSessions;
  readVehicles: ReadVehicles;
}

export const liveRoutes: Routes<Lookups> = async (app, { feed, liveSessions, readVehicles }) => {
  const streams = new OpenStreams(liveSessions, readVehicles, app.log);
  const unsubscribe = feed.subscribe((notice) => streams.hear(notice));
  const heartbeat = setInterval(() => streams.beat(), HEARTBEAT_MS).unref();
  let closing = false;

  app.addHook('preClose', async () => {
    closing = true;
    clearInterval(heartbeat);
    unsubscribe();
    streams.endAll();
  });

  app.get(
    '/cases/stream',
    {
      config: { access: 'read_cases' },
      schema: {
        summary: 'Changes to the cases that you may see, as server-sent events',
        response: { 200: { content: { 'text/event-stream': { schema: events } } } },
      },
    },
    (request, reply) => {
      const { token_hash } = bearerOf(request);
      if (streams.countFor(token_hash) >= MAX_STREAMS_IN_A_SESSION) {
        refuse(refusal('rate_limited', 'too_many_streams'), { retryAfterSeconds: RETRY_SECONDS });
      }
      const stream = new Stream(callerOf(request), token_hash, reply.hijack().raw);
      // A caller who left while the session was being read has had their close event already.
      if (reply.raw.destroyed) return;
      reply.raw.once('close', () => streams.forget(stream));
      stream.begin(reply.getHeaders());
      if (closing) stream.end();
      else streams.add(stream);
    },
  );
};

import { Readable } from 'node:stream';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteHandlerMethod } from 'fastify';
import { FairQueue, refuseAsBusy, type QueueLimits, type Step } from './fair-queue';
import { bearerOf, confirmAccess } from './guard';

interface QueueRules extends QueueLimits {
  /** Reading the session again would cost about as much as the work, so a brief wait goes without. */
  isQuick?: true;
  /**
   * The answer is large, so it keeps its organisation's place until the caller has it. A slow reader holds no common
   * place. The handler must return a `FileBody`, not send it.
   */
  sendsFile?: true;
}

/**
 * No queue lets one organisation take all of the pool's connections. Overview uses three, and statistics up to four.
 * Where an organisation may run fewer than the whole, another's request starts without waiting.
 */
export const QUEUES = {
  // When something changes, every open app of an organisation may ask at once.
  everyday: { running: Infinity, runningEach: 12, waitingEach: 5000, isQuick: true },
  searches: { running: 10, runningEach: 6, waitingEach: 1000, isQuick: true },
  overview: { running: 6, runningEach: 4, waitingEach: 5000, isQuick: true },
  heavy: { running: 3, runningEach: 2, waitingEach: 200 },
  uploads: { running: 8, runningEach: 4, waitingEach: 1000 },
  downloads: { running: 36, runningEach: 12, waitingEach: 1000, isQuick: true, sendsFile: true },
  exports: { running: 4, runningEach: 2, waitingEach: 30, sendsFile: true },
  imports: { running: 2, runningEach: 1, waitingEach: 10 },
} satisfies Record<string, QueueRules>;

/** All the bytes, or what makes them piece by piece. Each piece then waits for a turn of its own. */
type FileBody = Buffer | AsyncIterator<Uint8Array>;

type QueueName = keyof typeof QUEUES;

const BRIEF_WAIT_MS = 100;
const STALLED_READER_MS = 60_000;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Where the route's handler waits for its organisation's turn. `everyday` unless it says otherwise. */
    queue?: QueueName | ((request: FastifyRequest) => QueueName);
  }
}

/** Has every later route that is not public wait for its turn, once its input has arrived and been checked. */
export function queueRoutes(app: FastifyInstance): void {
  const queues = new Map(Object.entries(QUEUES).map(([name, rules]) => [name, new FairQueue(rules)]));

  app.addHook('onRoute', (route) => {
    const { access, queue = 'everyday' } = route.config ?? {};
    if (access === 'public') return;
    const handler: RouteHandlerMethod = route.handler;
    route.handler = function (request, reply) {
      const name = typeof queue === 'string' ? queue : queue(request);
      const { isQuick, sendsFile }: QueueRules = QUEUES[name];
      const arrived = performance.now();
      const handle = async (): Promise<unknown> => {
        if (!isQuick || performance.now() - arrived > BRIEF_WAIT_MS) {
          dropIfAbandoned(request);
          await confirmAccess(request);
        }
        return handler.call(this, request, reply);
      };
      return queues.get(name)!.runInSteps(queueKeyOf(request), async (step) => {
        const answer = await step(handle);
        return sendsFile ? sendWhole(reply, answer as FileBody, step) : answer;
      });
    };
  });
}

/** The caller's organisation. A user who has none counts as one. */
export function queueKeyOf(request: FastifyRequest): string {
  const { member, user_id } = bearerOf(request);
  return member?.org_id ?? user_id!;
}

/** Nobody hears this refusal. It spares the work, and leaves a stopping server no queue to finish. */
export function dropIfAbandoned(request: FastifyRequest): void {
  if (request.socket.destroyed) refuseAsBusy();
}

/** Resolves when the answer has been sent, or its caller has gone. */
export function answerEnded({ raw, request: { socket } }: FastifyReply): Promise<void> {
  return new Promise((resolve) => {
    if (socket.destroyed) return resolve();
    function end(): void {
      socket.off('close', end);
      resolve();
    }
    raw.once('close', end);
    // An answer that waits behind another on its connection has no event of its own.
    socket.once('close', end);
  });
}

function sendWhole(reply: FastifyReply, body: FileBody, step: Step): Promise<void> {
  const ended = answerEnded(reply);
  reply.raw.setTimeout(STALLED_READER_MS, () => reply.raw.destroy());
  reply.send(Buffer.isBuffer(body) ? body : inSteps(body, step));
  return ended;
}

function inSteps(pieces: AsyncIterator<Uint8Array>, step: Step): Readable {
  const next = (): ReturnType<typeof pieces.next> => step(() => pieces.next());
  return Readable.from({ [Symbol.asyncIterator]: () => ({ next }) }, { objectMode: false });
}

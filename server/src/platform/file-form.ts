import { finished } from 'node:stream/promises';
import type { MultipartFile } from '@fastify/multipart';
import { refusal, type MessageKey, type Refusal } from '@vehicle-cases/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { Refused } from './errors';
import { FairQueue, refuseAsBusy } from './fair-queue';
import { answerEnded, queueKeyOf } from './queues';
import { Spool } from './spool';

interface FormRules {
  maxBytes: number;
  /** How many of one organisation's forms may be on their way in at once. */
  maxArriving: number;
  tooLarge: MessageKey;
  malformed: MessageKey;
  diskFailed: Refusal;
}

export function fileField(description: string): z.ZodType<Spool> {
  return z
    .custom<Spool>((value) => value instanceof Spool)
    .meta({ type: 'string', format: 'binary', description });
}

/**
 * A hook that reads a form with one file into the request's body, so that a slow link holds no memory, no turn and
 * no database connection. The file can be read until the request is answered.
 */
export function formReader(
  rules: FormRules,
): (request: FastifyRequest, reply: FastifyReply) => Promise<void> {
  const arriving = new FairQueue({ running: Infinity, runningEach: rules.maxArriving, waitingEach: 0 });
  // One at a time, so that a burst of fast senders is taken in between other requests, and not all ahead of them.
  const starting = new FairQueue({ running: Infinity, runningEach: 1, waitingEach: Infinity });
  return (request, reply) =>
    arriving.run(queueKeyOf(request), async () => {
      const spool = await starting.run(queueKeyOf(request), () => Spool.open(rules.diskFailed));
      const ended = answerEnded(reply).then(() => spool.close());
      try {
        // The plugin would wait for ever for a sender who left before it began.
        request.body = await Promise.race([readForm(request, spool, rules), ended.then(refuseAsBusy)]);
      } catch (error) {
        // Many clients read no answer until they have sent everything.
        request.raw.unpipe().resume();
        throw error instanceof Refused ? error : new Refused(refusal('invalid_input', rules.malformed));
      }
    });
}

async function readForm(request: FastifyRequest, spool: Spool, rules: FormRules): Promise<object> {
  const limits = { fileSize: rules.maxBytes, files: 1, fields: 10, fieldSize: 1000 };
  const form = new Map<string, unknown>();
  for await (const part of request.parts({ limits })) {
    if (part.type === 'file') await copyFile(part, spool, rules);
    form.set(part.fieldname, part.type === 'file' ? spool : part.value);
  }
  return Object.fromEntries(form);
}

// The plugin would wait for the end of a file that it knows to be too large.
function copyFile({ file }: MultipartFile, spool: Spool, rules: FormRules): Promise<void> {
  return new Promise((resolve, reject) => {
    const tooLarge = (): void => reject(new Refused(refusal('too_large', rules.tooLarge)));
    if (file.truncated) tooLarge();
    file.once('limit', tooLarge);
    finished(file).then(resolve, reject);
    // A `for await` would keep each piece until the next, which is long enough to outlive the quick collections.
    file.on('data', (piece: Buffer) => {
      try {
        spool.append(piece);
      } catch (error) {
        reject(error as Error);
      }
    });
  });
}

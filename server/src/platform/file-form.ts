import type { MultipartFile } from '@fastify/multipart';
import { refusal, type MessageKey } from '@vehicle-cases/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { Refused } from './errors';

interface FormRules {
  maxBytes: number;
  tooLarge: MessageKey;
  malformed: MessageKey;
}

export function fileField(description: string): z.ZodType<Buffer> {
  return z.custom<Buffer>(Buffer.isBuffer).meta({ type: 'string', format: 'binary', description });
}

/**
 * A hook that reads a form with one file into the request's body, so that nothing waits on a slow link with the
 * database in hand.
 */
export function formReader(rules: FormRules): (request: FastifyRequest) => Promise<void> {
  const limits = { fileSize: rules.maxBytes, files: 1, fields: 10, fieldSize: 1000 };
  return async (request) => {
    const form = new Map<string, unknown>();
    try {
      for await (const part of request.parts({ limits })) {
        form.set(part.fieldname, part.type === 'file' ? await wholeFile(part, rules) : part.value);
      }
    } catch (error) {
      throw error instanceof Refused ? error : new Refused(refusal('invalid_input', rules.malformed));
    }
    request.body = Object.fromEntries(form);
  };
}

// The plugin's own toBuffer() would wait for the end of a file that it knows to be too large.
function wholeFile(part: MultipartFile, rules: FormRules): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    const tooLarge = (): void => reject(new Refused(refusal('too_large', rules.tooLarge)));
    if (part.file.truncated) tooLarge();
    part.file.once('limit', tooLarge);
    part.toBuffer().then(resolve, reject);
  });
}

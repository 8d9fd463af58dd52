import type { MultipartFile } from '@fastify/multipart';
import { idField, MAX_PHOTO_BYTES, PHOTO_KINDS, refusal } from '@vehicle-cases/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { Refused } from '../platform/errors';

const limits = { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 10, fieldSize: 1000 };

export const photoFormSchema = z.object({
  client_id: idField,
  kind: z.enum(PHOTO_KINDS).default('report').meta({ description: 'Staff add photos of the work' }),
  file: z
    .custom<Buffer>(Buffer.isBuffer)
    .meta({ type: 'string', format: 'binary', description: 'JPEG or PNG, at most 1,500,000 bytes' }),
});

/** Reads the whole form into the request's body, so that nothing waits on a slow link with the database in hand. */
export async function readPhotoForm(request: FastifyRequest): Promise<void> {
  const form = new Map<string, unknown>();
  try {
    for await (const part of request.parts({ limits })) {
      form.set(part.fieldname, part.type === 'file' ? await wholeFile(part) : part.value);
    }
  } catch (error) {
    throw error instanceof Refused ? error : new Refused(refusal('invalid_input', 'photo_form'));
  }
  request.body = Object.fromEntries(form);
}

// The plugin's own toBuffer() would wait for the end of a file that it knows to be too large.
function wholeFile(part: MultipartFile): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    const tooLarge = (): void => reject(new Refused(refusal('too_large', 'photo_bytes')));
    if (part.file.truncated) tooLarge();
    part.file.once('limit', tooLarge);
    part.toBuffer().then(resolve, reject);
  });
}

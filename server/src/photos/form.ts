import { idField, MAX_PHOTO_BYTES, PHOTO_KINDS, refusal } from '@vehicle-cases/domain';
import { z } from 'zod';
import { fileField } from '../platform/file-form';

export const photoFormSchema = z.object({
  client_id: idField,
  kind: z.enum(PHOTO_KINDS).default('report').meta({ description: 'Staff add photos of the work' }),
  file: fileField('JPEG or PNG, at most 1,500,000 bytes'),
});

export const PHOTO_FORM_RULES = {
  maxBytes: MAX_PHOTO_BYTES,
  maxArriving: 1000,
  tooLarge: 'photo_bytes',
  malformed: 'photo_form',
  diskFailed: refusal('photo_store_unavailable'),
} as const;

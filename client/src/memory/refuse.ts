import { checkInput, errorBody, fieldRefusal, httpStatus, type Refusal } from '@vehicle-cases/domain';
import type { z } from 'zod';
import { ApiRefusal } from '../api/error';

export function refuse(refusal: Refusal): never {
  throw new ApiRefusal(httpStatus(refusal), errorBody(refusal, 'en'));
}

export function accept<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const checked = checkInput(schema, input);
  return checked.ok ? checked.value : refuse(fieldRefusal(checked.fields));
}

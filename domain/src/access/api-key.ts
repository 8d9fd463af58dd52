import { z } from 'zod';
import { nameField } from '../input/fields';

export const KEY_ROLES = ['reporter', 'handler', 'manager'] as const;

export const apiKeySchema = z.object({
  id: z.uuid().meta({ description: 'The member id under which the key appears in the record' }),
  name: z.string(),
  role: z.enum(KEY_ROLES),
  created_at: z.iso.datetime(),
  created_by_name: z.string(),
  last_used_at: z.iso.datetime().nullable(),
});
export type ApiKey = z.infer<typeof apiKeySchema>;

export const createdApiKeySchema = apiKeySchema.extend({
  token: z.string().optional().meta({ description: 'Given once: not when a client_id is repeated' }),
});
export type CreatedApiKey = z.infer<typeof createdApiKeySchema>;

export const newApiKeySchema = z.object({ name: nameField, role: z.enum(KEY_ROLES) });
export type NewApiKey = z.input<typeof newApiKeySchema>;

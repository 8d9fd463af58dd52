import type { CreatedApiKey, NewApiKey } from '@vehicle-cases/domain';
import { callWith, succeeded, type Call } from './call';
import type { TestOrganisation } from './organisation';
import type { TestServer } from './server';

export async function makeApiKey(
  { app }: TestServer,
  { admin }: TestOrganisation,
  role: NewApiKey['role'],
): Promise<Required<CreatedApiKey> & { call: Call }> {
  const key = succeeded(
    await admin.call<Required<CreatedApiKey>>('POST', '/api-keys', { name: 'Telematics', role }),
  );
  return { ...key, call: callWith(app, () => key.token) };
}

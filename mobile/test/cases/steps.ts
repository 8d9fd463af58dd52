import type { ActionRequest, FullCase } from '@vehicle-cases/domain';
import { api } from '@/store/api';
import { apiOf, type SignedIn } from '../support';

/** An action from another device, against this version. */
export function actOn(by: SignedIn, version: FullCase, action: Record<string, unknown>): Promise<FullCase> {
  return apiOf(by).cases.act(version.id, {
    ...action,
    expected_updated_at: version.updated_at,
  } as ActionRequest);
}

/** Every text on the case's events, and then in its notes. */
export async function textsOf(reader: SignedIn, { id }: FullCase): Promise<string[]> {
  const { events, notes } = await apiOf(reader).cases.get(id);
  return [...events, ...notes].flatMap(({ text }) => text ?? []);
}

/** The app hears of no change until it asks. */
export function withoutStream(): void {
  jest.spyOn(api, 'follow').mockReturnValue(() => undefined);
}

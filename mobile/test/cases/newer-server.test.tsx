import { screen } from '@testing-library/react-native';
import { casePage } from '@/lib/pdf/case-page';
import { api } from '@/store/api';
import { apiOf, makeOrganisation, openAs, press, reportCase } from '../support';

/** Adds what a later release might to each of the real server's answers. */
function upgradeServer(): void {
  const realFetch = globalThis.fetch;
  globalThis.fetch = async (url, request) => {
    const response = await realFetch(url, request);
    if (!response.headers.get('Content-Type')?.includes('json')) return response;
    const text = await response.text();
    const body = JSON.stringify(JSON.parse(text, withAdditions));
    return Object.assign(response, { text: async () => body, json: async () => JSON.parse(body) });
  };
}

function withAdditions(key: string, value: Record<string, unknown>): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return key === 'flags' ? ['towed_away', ...value] : value;
  const row = { ...value, insurer: { name: 'Sample' } };
  if (value.type === 'comment')
    return { ...row, type: 'towed', actor_role: 'insurer', details: { to: ['yard'] } };
  return 'subject' in value ? { ...row, subject: 'trailer', action: 'archived' } : row;
}

it('shows an unknown event as a plain entry, in the PDF too, and ignores unknown flags and fields', async () => {
  const org = await makeOrganisation();
  const { id } = await reportCase(org);
  await apiOf(org.manager).cases.act(id, { type: 'comment', text: 'On its way to the yard' });
  upgradeServer();
  await openAs(org.handler);

  await press(/#1 · ABC-123/);
  await screen.findByText('Mats Manager updated the case (update the app to see how)');
  expect(screen.getByText('On its way to the yard')).toBeTruthy();
  expect(screen.getByText(/^insurer · /)).toBeTruthy();
  expect(screen.queryByText(/towed/)).toBeNull();

  await press('More');
  await press('Take');
  await screen.findByText('Hanna Handler took the case');
  expect(casePage(await api.exportCase(id), [], 'sv')).toContain('uppdaterade ärendet');
});

it('shows an admin log entry with an unknown subject and action as a plain change', async () => {
  const org = await makeOrganisation();
  await apiOf(org.admin).depots.create({ name: 'East' });
  upgradeServer();
  await openAs(org.admin, 'admin/log');

  expect(await screen.findByText('Ada Admin changed East')).toBeTruthy();
});

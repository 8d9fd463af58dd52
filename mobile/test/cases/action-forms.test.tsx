import '../report/devices';
import { screen, waitFor } from '@testing-library/react-native';
import { FULL_AT_EVENTS } from '@vehicle-cases/domain';
import { File } from 'expo-file-system';
import { actionBlocker } from '@/lib/cases/action-form';
import { newId } from '@/lib/common/ids';
import { api, apiFor } from '@/store/api';
import { cachedImage } from '../report/manipulator';
import { apiOf, makeOrganisation, openAs, press, reportCase, type } from '../support';
import { actOn, textsOf, withoutStream } from './steps';

afterEach(() => jest.restoreAllMocks());

async function ratedCase(to = 'high') {
  const org = await makeOrganisation();
  return { org, rated: await actOn(org.handler, await reportCase(org), { type: 'set_severity', to }) };
}

it.each([
  ['set_severity', /^Low/, 'Save severity'],
  ['assign', /Ada Admin/, 'Assign case'],
])('keeps the reason of the second of two who %s alike', async (action, choice, save) => {
  const { org, rated } = await ratedCase();
  const taken = await actOn(org.handler, rated, { type: 'take' });
  await openAs(org.manager, `cases/${taken.id}/${action}`);
  await press(choice, 'radio');
  await type('Reason (optional)', 'Second reason');
  const to = action === 'assign' ? org.admin.id : 'low';
  await actOn(org.admin, taken, { type: action, to, text: 'First reason' });

  await press(save);
  await screen.findByText(/The case is already so/);
  await press('Send as comment');
  await screen.findByTestId('case-summary');
  expect(await textsOf(org.handler, taken)).toEqual(['First reason', 'Second reason']);
});

it.each(['Cancel', 'Back'])('does not raise with a reason that was left by %s on lowering', async (leave) => {
  const { org, rated } = await ratedCase();
  await openAs(org.handler, `cases/${rated.id}/set_severity`);
  await press(/^Low/, 'radio');
  await type('Reason (optional)', 'Only cosmetic');
  await press(leave);

  await openAs(org.handler, `cases/${rated.id}/set_severity`);
  await press(/^Critical/, 'radio');
  await press('Save severity');
  expect(await screen.findByTestId('case-summary')).toHaveTextContent(/Critical/);
  expect(await textsOf(org.handler, rated)).toEqual([]);
});

it('discards a text on Cancel, and brings it back on Undo', async () => {
  const { org, rated } = await ratedCase();
  await openAs(org.reporter, `cases/${rated.id}/comment`);
  await type('Your comment', 'Half a thought');
  await press('Cancel');
  await press('Undo');
  expect(await screen.findByLabelText('Your comment')).toHaveDisplayValue('Half a thought');
  await press('Cancel');
  await press('Comment');
  expect(await screen.findByLabelText('Your comment')).toHaveDisplayValue('');
});

it('does not take a case that has just fallen behind another', async () => {
  const { org, rated } = await ratedCase();
  const other = await actOn(org.handler, await reportCase(org), { type: 'set_severity', to: 'low' });
  withoutStream();
  await openAs(org.handler, `cases/${rated.id}`);
  await screen.findByRole('button', { name: 'Take' });
  await actOn(org.manager, other, { type: 'set_severity', to: 'critical' });

  await press('Take');
  await screen.findByText('More cases now stand ahead of this one in the queue.');
  await screen.findByRole('button', { name: 'Take first in queue' });
  expect((await apiOf(org.handler).cases.get(rated.id)).status).toBe('new');
});

it('says that a reopened case becomes yours, and whom it passes', async () => {
  const { org, rated } = await ratedCase('low');
  await actOn(org.handler, rated, { type: 'reject', text: 'Normal wear' });
  await actOn(org.handler, await reportCase(org), { type: 'set_severity', to: 'high' });
  await openAs(org.handler, `cases/${rated.id}/reopen`);
  await screen.findByText('The case becomes yours.');
  expect(screen.getByText(/^1 case at North stands ahead/)).toBeTruthy();
});

it.each(['live', 'blocked'])('meets no conflict over a photo, with the stream %s', async (stream) => {
  const { org, rated } = await ratedCase();
  if (stream === 'blocked') withoutStream();
  await openAs(org.handler, `cases/${rated.id}/reject`);
  await type('Reason for rejecting', 'Normal wear');
  await apiFor(org.reporter.token).photos.upload(rated.id, newId(), new File(cachedImage()));
  if (stream === 'live') await screen.findByRole('button', { name: /^Photo 1/ });

  await press('Reject case');
  await waitFor(() => expect(screen.getByTestId('case-summary')).toHaveTextContent(/Rejected/));
  expect(screen.getByRole('button', { name: /^Photo 1/ })).toBeTruthy();
});

it('says what a full case no longer takes, before anything is typed', async () => {
  const { org, rated } = await ratedCase();
  const blockers = (last_seq: number) =>
    (['comment', 'set_severity', 'reject', 'note'] as const).map((form) =>
      actionBlocker({ ...rated, last_seq }, form, org.handler, new Date()),
    );
  expect([499, 500, 1000].map(blockers)).toEqual([
    [null, null, null, null],
    ['comments_full', null, null, null],
    ['case_full', 'case_full', null, null],
  ]);
});

it('offers no Save on a full case, says why, and still closes it', async () => {
  const { org, rated } = await ratedCase();
  const { get } = api.cases;
  jest
    .spyOn(api.cases, 'get')
    .mockImplementation(async (id) => ({ ...(await get(id)), last_seq: FULL_AT_EVENTS }));
  await openAs(org.handler, `cases/${rated.id}/set_severity`);
  await screen.findByText(/^The case has 1,000 events, so it can only be closed/);
  expect(screen.queryByRole('button', { name: 'Save severity' })).toBeNull();

  await openAs(org.handler, `cases/${rated.id}/reject`);
  await type('Reason for rejecting', 'Reported anew');
  await press('Reject case');
  await waitFor(async () => expect(await textsOf(org.handler, rated)).toEqual(['Reported anew']));
});

it('shows the hours that an admin sets while Set severity is open', async () => {
  const org = await makeOrganisation();
  await openAs(org.handler, `cases/${(await reportCase(org)).id}/set_severity`);
  expect(await screen.findByRole('radio', { name: /^High/ })).toHaveTextContent(/24\sh · due/);
  const { sla } = apiOf(org.admin);
  await sla.set({ ...(await sla.get()), high: 10 });
  await waitFor(() => expect(screen.getByRole('radio', { name: /^High/ })).toHaveTextContent(/10\sh · due/));
});

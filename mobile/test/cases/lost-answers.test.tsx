import { screen, waitFor } from '@testing-library/react-native';
import { ApiUnreachable } from '@vehicle-cases/client';
import { api } from '@/store/api';
import { apiOf, makeOrganisation, openAs, press, reportCase, restartApp, type } from '../support';
import { actOn, textsOf, withoutStream } from './steps';

const TEXT_FORMS = [
  ['comment', 'act', 'Your comment', 'Send comment'],
  ['note', 'addNote', 'Your note', 'Save note'],
] as const;

afterEach(() => jest.restoreAllMocks());

/** The next action reaches the server. Its answer is lost, and so is every reading until `reconnect`. */
function loseNextAnswer(call: 'act' | 'addNote' = 'act') {
  const lost = new ApiUnreachable('network');
  const send = api.cases[call] as (...request: unknown[]) => Promise<never>;
  const reading = jest.spyOn(api.cases, 'get');
  jest.spyOn(api.cases, call).mockImplementationOnce(async (...request: unknown[]) => {
    await send(...request);
    reading.mockRejectedValue(lost);
    throw lost;
  });
  return { reconnect: () => reading.mockRestore() };
}

async function resolveUnanswered() {
  const org = await makeOrganisation();
  const taken = await actOn(org.handler, await reportCase(org), { type: 'take' });
  withoutStream();
  await openAs(org.handler, `cases/${taken.id}/resolve`);
  await type('Resolution note', 'New pdas');
  const { reconnect } = loseNextAnswer();
  await press('Resolve case');
  await screen.findByText(/It is safe to try again/);
  await screen.findByText('This case could not be checked for changes.');
  reconnect();
  return { texts: () => textsOf(org.handler, taken) };
}

it('leaves the form once the case shows that Resolve arrived, and offers no comment', async () => {
  const { texts } = await resolveUnanswered();
  await press('Retry');
  await screen.findByText('It was saved, although the answer was lost.');
  expect(screen.getByTestId('case-summary')).toHaveTextContent(/Resolved/);
  expect(screen.queryByText('What changed')).toBeNull();
  expect(await texts()).toEqual(['New pdas']);
});

it('blames nobody else for a mended Resolve, and offers the mended text as a comment', async () => {
  const { texts } = await resolveUnanswered();
  await type('Resolution note', 'New pads');
  await press('Resolve case');
  await screen.findByText(/Your first attempt was saved/);
  expect(screen.queryByText('Case changed by someone else')).toBeNull();
  await press('Send as comment');
  await screen.findByTestId('case-summary');
  expect(await texts()).toEqual(['New pdas', 'New pads']);
});

it.each(TEXT_FORMS)(
  'writes a %s once, when it is sent again and after a restart',
  async (form, call, label, send) => {
    const org = await makeOrganisation();
    const reported = await reportCase(org);
    const address = `cases/${reported.id}/${form}`;
    withoutStream();
    for (const text of ['Sent again', 'Restarted']) {
      await openAs(org.handler, address);
      await type(label, text);
      const { reconnect } = loseNextAnswer(call);
      await press(send);
      await screen.findByText('This case could not be checked for changes.');
      reconnect();
      await (text === 'Restarted' ? restartApp(address) : press(send));
      await screen.findByTestId('case-summary');
    }
    expect(await textsOf(org.handler, reported)).toEqual(['Sent again', 'Restarted']);
  },
);

it.each(TEXT_FORMS)(
  'sends a %s again under its id, and new text under a new one',
  async (form, call, label, send) => {
    const org = await makeOrganisation();
    await openAs(org.handler, `cases/${(await reportCase(org)).id}/${form}`);
    const sending = jest.spyOn(api.cases, call).mockRejectedValue(new ApiUnreachable('network'));
    for (const [earlier, text] of ['First wording', 'Second wording', 'Second wording'].entries()) {
      await type(label, text);
      await press(send);
      await waitFor(() => expect(sending).toHaveBeenCalledTimes(earlier + 1));
      await screen.findByText(/It is safe to try again/);
    }
    const [first, second, third] = sending.mock.calls.map(([, request]) => request.client_id);
    expect(second).not.toBe(first);
    expect(third).toBe(second);
  },
);

it('does not take a request that never arrived for one that did', async () => {
  const org = await makeOrganisation();
  const reported = await reportCase(org);
  await openAs(org.handler, `cases/${reported.id}/reject`);
  await type('Reason for rejecting', 'Normal wear');
  jest.spyOn(api.cases, 'act').mockRejectedValueOnce(new ApiUnreachable('network'));
  await press('Reject case');
  await screen.findByText(/It is safe to try again/);

  await actOn(org.handler, reported, { type: 'set_severity', to: 'low' });
  await screen.findByText('There is a newer version of this case.');
  await press('Reject case');
  await screen.findByText('You have changed this case since you opened it here');
  expect(screen.getByLabelText('Reason for rejecting')).toHaveDisplayValue('Normal wear');
});

it('takes a new case, when the one from a lost Take next has been closed since', async () => {
  const org = await makeOrganisation();
  const first = await reportCase(org);
  await reportCase(org);
  await openAs(org.handler);
  const { takeNext } = api.cases;
  jest.spyOn(api.cases, 'takeNext').mockImplementationOnce(async (request) => {
    await takeNext(request);
    throw new ApiUnreachable('network');
  });
  await press('Take next');
  await screen.findByText(/It is safe to try again/);
  await actOn(org.manager, await apiOf(org.manager).cases.get(first.id), {
    type: 'reject',
    text: 'Normal wear',
  });

  await restartApp();
  await press('Take next');
  await waitFor(() => expect(screen.getByRole('heading', { name: 'Case #2' })).toBeTruthy());
});

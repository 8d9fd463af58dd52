import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { api } from '@/store/api';
import { apiOf, makeOrganisation, network, openAs, press, reportCase, restartApp, type } from '../support';

afterEach(() => jest.restoreAllMocks());

it('takes a case from the queue to resolved, and shows its reporter the result', async () => {
  const org = await makeOrganisation();
  await reportCase(org, { category_id: org.categories.damage.id, drivable: false });
  await openAs(org.handler);
  expect(await screen.findByTestId('case-row')).toHaveTextContent(/#1 · ABC-123.*Do not drive/);

  await press('Take next');
  await press('More');
  await press('Start work');
  await screen.findByText('Set a severity before starting work.');
  await press('Set severity');
  expect(await screen.findByRole('radio', { checked: true })).toHaveTextContent(/High.*Suggested/);
  await press('Save severity');
  await press('Start work');
  await press('Resolve');
  await press('Resolve case');
  await screen.findByText('Write at least 5 characters.');
  await type('Resolution note', 'Door straightened');
  await press(/^Lift the stop/, 'radio');
  await press('Resolve case');
  await screen.findByRole('button', { name: 'Take next' });
  expect(screen.getByTestId('case-summary')).toHaveTextContent(/Resolved/);

  await openAs(org.reporter);
  await press(/#1 · ABC-123/);
  await screen.findByText('Hanna Handler resolved the case');
  expect(screen.queryByRole('button', { name: 'More' })).toBeNull();
});

it('meets a conflict with the changes shown and the note kept, and waits for the user', async () => {
  const org = await makeOrganisation();
  const { id, updated_at } = await reportCase(org);
  const manager = apiOf(org.manager).cases;
  await openAs(org.handler, `cases/${id}/reject`);
  await type('Reason for rejecting', 'Only noise');

  await manager.act(id, { type: 'set_severity', to: 'critical', expected_updated_at: updated_at });
  await screen.findByText('There is a newer version of this case.');
  await press('Reject case');
  await screen.findByText('Case changed by someone else');
  expect(
    within(screen.getByLabelText('What changed')).getByText(/Mats Manager set severity to critical/),
  ).toBeTruthy();
  expect(screen.getByLabelText('Reason for rejecting')).toHaveDisplayValue('Only noise');
  expect((await manager.get(id)).status).toBe('new');

  await press('Reject case');
  await screen.findByText('Hanna Handler rejected the case');
});

it('keeps typed text through a restart, for its author alone', async () => {
  const org = await makeOrganisation();
  const address = `cases/${(await reportCase(org)).id}/comment`;
  await openAs(org.handler, address);
  await type('Your comment', 'Half a thought');

  await openAs(org.manager, address);
  expect(await screen.findByLabelText('Your comment')).toHaveDisplayValue('');
  await openAs(org.handler, address);
  expect(await screen.findByLabelText('Your comment')).toHaveDisplayValue('Half a thought');
});

it('sends once for three presses', async () => {
  const org = await makeOrganisation();
  await openAs(org.reporter, `cases/${(await reportCase(org)).id}/comment`);
  await type('Your comment', 'Any news?');
  const sent = jest.spyOn(api.cases, 'act');

  const send = screen.getByRole('button', { name: 'Send comment' });
  act(() => [1, 2, 3].forEach(() => fireEvent.press(send)));
  await screen.findByText('Rita Reporter commented');
  expect(sent).toHaveBeenCalledTimes(1);
});

it('shows the saved list and case offline, with only reporting enabled', async () => {
  const org = await makeOrganisation();
  await reportCase(org);
  await openAs(org.handler);
  await press(/#1 · ABC-123/);
  await screen.findByText('Next at North');

  network.goOffline();
  await restartApp();
  await screen.findByRole('button', { name: 'Take next', disabled: true });
  expect(screen.getByRole('button', { name: 'Report case' })).toBeEnabled();
  await press(/#1 · ABC-123/);
  expect(await screen.findByRole('button', { name: 'Set severity' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'More' })).toBeDisabled();
});

it('filters the case list, and removes a filter by its chip', async () => {
  const org = await makeOrganisation();
  const { id, updated_at } = await reportCase(org);
  await reportCase(org);
  await apiOf(org.handler).cases.act(id, {
    type: 'set_severity',
    to: 'low',
    expected_updated_at: updated_at,
  });
  await openAs(org.handler, 'cases');

  await press('Filter and sort');
  await press('Low', 'checkbox');
  await press('Show cases');
  expect(await screen.findByTestId('case-row')).toHaveTextContent(/^#1 /);
  await press('Remove filter: Low');
  await waitFor(() => expect(screen.getAllByTestId('case-row')).toHaveLength(2));
});

it('closes the stream in the background, and catches up on return', async () => {
  const org = await makeOrganisation();
  const listeners: ((state: AppStateStatus) => void)[] = [];
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    listeners.push(listener);
    return { remove: () => void listeners.splice(listeners.indexOf(listener), 1) };
  });
  const follow = api.follow;
  let streams = 0;
  jest.spyOn(api, 'follow').mockImplementation((follower) => {
    const stop = follow(follower);
    streams += 1;
    return () => {
      streams -= 1;
      stop();
    };
  });
  function moveTo(state: AppStateStatus): void {
    AppState.currentState = state;
    act(() => [...listeners].forEach((listener) => listener(state)));
  }
  await openAs(org.handler);
  await screen.findByText('The queue is empty');
  await waitFor(() => expect(streams).toBe(1));

  moveTo('background');
  expect(streams).toBe(0);
  await reportCase(org);
  moveTo('active');
  expect(await screen.findByTestId('case-row')).toHaveTextContent(/^#1 /);
  expect(streams).toBe(1);
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ApiUnreachable } from '@vehicle-cases/client';
import { holdLines } from '@/lib/cases/hold-sentences';
import { i18n } from '@/lib/i18n';
import { casePage } from '@/lib/pdf/case-page';
import { api } from '@/store/api';
import { noteVehicleUsed } from '@/store/report/recent-vehicles';
import { apiOf, makeOrganisation, network, openAs, press, reportCase, restartApp, type } from '../support';

const text = 'As agreed with the dealer';
let org;
beforeEach(async () => {
  org = await makeOrganisation();
});

afterEach(() => jest.restoreAllMocks());

const stopped = (values = {}) => reportCase(org, { drivable: false, ...values });
const act = (item, action, values = {}) =>
  apiOf(org.manager).cases.act(item.id, {
    type: action,
    expected_updated_at: item.updated_at,
    text,
    ...values,
  });
const read = (item) => apiOf(org.manager).cases.get(item.id);
const expectState = (words) =>
  waitFor(() => expect(screen.getByTestId('vehicle-state')).toHaveTextContent(words));

test('Reject asks about the stop with nothing chosen, and the closed case that keeps it stays in view', async () => {
  const item = await stopped();
  await openAs(org.handler, `cases/${item.id}/reject`);
  await type('Reason for rejecting', text);
  expect(screen.queryAllByRole('radio', { checked: true })).toEqual([]);
  await press('Reject case');
  await screen.findByText('Choose what happens to the vehicle.');
  await press(/^Keep it off the road/, 'radio');
  await press('Reject case');
  await waitFor(async () => expect(await read(item)).toMatchObject({ status: 'rejected', off_road: true }));

  await restartApp();
  await press(/1 closed case still stops its vehicle/);
  await press(/Stopped by closed case #1/);
  await screen.findByText('Closed, but still stops the vehicle');
  expect(screen.queryByText('Last 90 days')).toBeNull();
  await press(/^#1 · ABC-123/);
  await press('Lift the stop');
  await type('Why the stop is lifted', text);
  await press('Lift the stop');
  await expectState(/Back in service/);
});

test('Reopen asks whether to stop the vehicle again, and says when another case holds it', async () => {
  const item = await act(await stopped(), 'reject', { off_road: false });
  await stopped();
  await openAs(org.handler, `cases/${item.id}/reopen`);
  await screen.findByText(/^Another case stops ABC-123/);
  await press(/^Do not stop it/, 'radio');
  await press('Reopen case');
  await waitFor(async () => expect(await read(item)).toMatchObject({ status: 'assigned', off_road: false }));
});

test('when two people stop a vehicle at once, the second press does not release it', async () => {
  const item = await reportCase(org);
  await openAs(org.handler, `cases/${item.id}/set_off_road`);
  await type('Why it must not be driven', 'The steering locks');
  await act(item, 'set_off_road', { off_road: true });
  await press('Take off the road');
  await press('Send as comment');
  await waitFor(async () => expect((await read(item)).events.at(-1).text).toBe('The steering locks'));
  expect((await read(item)).off_road).toBe(true);
});

describe.each([
  ['Take off the road', 'set_off_road', 'Why it must not be driven', null, true],
  ['Lift the stop', 'set_off_road', 'Why the stop is lifted', null, false],
  ['Reject case', 'reject', 'Reason for rejecting', /^Lift the stop/, false],
])('%s', (send, action, label, answer, off_road) => {
  async function fillIn() {
    const item = await reportCase(org, { drivable: off_road });
    await openAs(org.handler, `cases/${item.id}/${action}`);
    await type(label, text);
    if (answer) await press(answer, 'radio');
    return async () => {
      await screen.findByTestId('case-summary');
      expect(await read(item)).toMatchObject({ off_road, last_seq: 2 });
    };
  }

  test('changes the stop once on a double tap', async () => {
    const expectDoneOnce = await fillIn();
    const control = await screen.findByRole('button', { name: send });
    await press(send);
    fireEvent.press(control);
    await expectDoneOnce();
  });

  test('is not undone by pressing again after a lost answer', async () => {
    const lost = new ApiUnreachable('network');
    const expectDoneOnce = await fillIn();
    const { act: reachServer } = api.cases;
    const reading = jest.spyOn(api.cases, 'get').mockRejectedValue(lost);
    jest.spyOn(api.cases, 'act').mockImplementationOnce(async (...request) => {
      await reachServer(...request);
      throw lost;
    });
    await press(send);
    await screen.findByText(/It is safe to try again/);
    await press(send);
    reading.mockRestore();
    await expectDoneOnce();
  });
});

test('staff reach the state of any vehicle in two taps', async () => {
  await openAs(org.handler);
  await press('Check a vehicle');
  await press(/^DEF-456/);
  await expectState(/No stop reported/);
});

test('after checking another vehicle than the last reported, a report starts with neither', async () => {
  async function checkAndReport(registration) {
    await restartApp();
    await press(/^Check a/);
    await press(registration);
    await press('Report case');
    return screen.findByRole('button', { name: /^Vehicle:/ });
  }
  await openAs(org.reporter);
  await screen.findByText('Check a vehicle');
  noteVehicleUsed(org.vehicles[0].id);
  expect(await checkAndReport(/^DEF-456/)).not.toHaveTextContent(/ABC-123|DEF-456/);
  expect(await checkAndReport(/^ABC-123/)).toHaveTextContent(/ABC-123/);
});

test('a reporter is not told that the vehicle is back while another case holds it, or from a saved list', async () => {
  const own = await stopped();
  const other = await reportCase(org, { drivable: false }, org.otherReporter);
  await act(own, 'set_off_road', { off_road: false });
  await openAs(org.reporter, `cases/${own.id}`);
  await expectState(/Do not drive.*Off the road since [^.]*\.$/);
  await act(other, 'set_off_road', { off_road: false });
  await expectState(/Back in service/);

  network.goOffline();
  await restartApp(`cases/${own.id}`);
  await expectState(/No stop reported.*As of/);
});

test('the PDF says who stopped the vehicle, who released it and why', async () => {
  let item = await act(await stopped(), 'reject');
  const page = async () =>
    casePage(await apiOf(org.manager).exportCase(item.id), [], 'en').replace(/<[^>]*>|\s+/g, ' ');
  expect(await page()).toMatch(/This case has stopped it since \d+ \w+ \d+ \d\d:\d\d\./);
  item = await act(item, 'set_off_road', { off_road: false, text: 'Sold for scrap' });
  expect(await page()).toMatch(
    /Rita Reporter.*Stopped the vehicle by reporting.*Mats Manager.*Kept the vehicle off the road.*Mats Manager.*lifted.*Sold for scrap/,
  );
  expect(await page()).not.toMatch(/Do not drive/);
});

test("events that name no hold, as 0.1.0's do, get their sentences too", async () => {
  let item = await act(await stopped(), 'reject', { off_road: false });
  item = await act(await act(item, 'reopen'), 'resolve');
  const old = item.events.map((event) => ({ ...event, details: { ...event.details, hold: undefined } }));
  expect([...holdLines(old, i18n.getFixedT('en')).values()].map((line) => line.text)).toEqual([
    'Stopped the vehicle by reporting it as not drivable.',
    'Lifted this case’s stop on the vehicle, without a repair.',
    'Stopped the vehicle.',
    'Lifted this case’s stop on the vehicle.',
  ]);
});

test('Reopen says whom the case passes over once its stop is declined, and records no more', async () => {
  await reportCase(org);
  const rejected = await act(await stopped(), 'reject', { off_road: false });
  await openAs(org.handler, `cases/${rejected.id}/reopen`);
  await press(/^Stop it again/, 'radio');
  expect(screen.queryByText(/stands ahead/)).toBeNull();
  await press(/^Do not stop it/, 'radio');
  await screen.findByText(/^1 case at North stands ahead/);
  await press('Reopen case');
  await waitFor(async () =>
    expect((await read(rejected)).events.at(-1)?.details).toEqual({ passed_over: 1 }),
  );
});

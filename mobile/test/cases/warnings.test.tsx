import { screen } from '@testing-library/react-native';
import { makeOrganisation, openAs, press, reportCase, type, type TestOrganisation } from '../support';
import { actOn, textsOf } from './steps';

let org: TestOrganisation;
beforeEach(async () => {
  org = await makeOrganisation();
});

async function reported(severity: string | null, values = {}) {
  const item = await reportCase(org, values);
  return severity ? actOn(org.handler, item, { type: 'set_severity', to: severity }) : item;
}

describe('Mark as duplicate', () => {
  it.each([
    ['rated above', 'low', 'high', true],
    ['suggested above', 'low', null, true],
    ['suggested the same as', 'high', null, false],
    ['not drivable, unlike', null, null, true],
  ])('of a case that is %s its main case', async (_, mainSeverity, severity, warns) => {
    const main = await reported(mainSeverity);
    const item = await reported(severity, { drivable: false });
    await openAs(org.handler, `cases/${item.id}/duplicate?to=${main.id}`);
    await screen.findByRole('radio', { name: /^#1/ });
    expect(screen.queryAllByText(/^This case is graver than #1/)).toHaveLength(warns ? 1 : 0);
  });

  it('offers the first of five reports, although its rating has put it last in the queue', async () => {
    await reported('low');
    const second = await reported(null);
    for (let more = 0; more < 3; more++) await reported(null);
    await openAs(org.handler, `cases/${second.id}`);
    await press('Duplicate of this, #1');
    await screen.findByRole('radio', { name: /^#1/ });
    expect(screen.queryByText(/^This case is/)).toBeNull();
  });

  it('of a newer report warns first, and a manager sees it two taps from Overview', async () => {
    const item = await reported('high');
    const main = await reported('low');
    await openAs(org.handler, `cases/${item.id}/duplicate?to=${main.id}`);
    await screen.findByText(/^This case is older and graver than #2/);
    await press('Mark as duplicate');
    await screen.findByTestId('case-summary');

    await openAs(org.manager, 'overview');
    await press('Duplicates: 1');
    await press(/#1/);
    await screen.findByText('That report is newer, and the deadline counts from it.');
    await press(/^Duplicate of #2/);
    await screen.findByText(/Before this case/);
  });
});

it('Correct says that the stop moves with the vehicle', async () => {
  const item = await reported(null, { drivable: false });
  await openAs(org.handler, `cases/${item.id}/correct`);
  await press(/^Vehicle/);
  expect(screen.queryByText(/^The stop moves/)).toBeNull();
  await press(/^DEF-456/);
  await screen.findByText(/^The stop moves from ABC-123 .* without a repair\.$/);
});

it.each(['resolve', 'assign'])(
  'Hand back keeps its text as a note after a colleague’s %s',
  async (action) => {
    const taken = await actOn(org.handler, await reported('low'), { type: 'take' });
    await openAs(org.handler, `cases/${taken.id}/hand_back`);
    await type('Why are you handing it back?', 'Off sick from tomorrow');
    await actOn(org.manager, taken, { type: action, to: org.admin.id, text: 'Seen to' });
    await press('Hand back case');
    await press('Save as note');
    await screen.findByTestId('case-summary');
    expect(await textsOf(org.handler, taken)).toEqual(['Seen to', 'Off sick from tomorrow']);
    expect(await textsOf(org.reporter, taken)).toEqual(['Seen to']);
  },
);

it('Hand back is offered once, and again when the case has come back to the same member', async () => {
  const taken = await actOn(org.handler, await reported('low'), { type: 'take' });
  let item = await actOn(org.handler, taken, { type: 'hand_back', text: 'Off sick from tomorrow' });
  await openAs(org.handler, `cases/${item.id}`);
  await press('More');
  await screen.findByRole('button', { name: 'Add note' });
  expect(screen.queryByRole('button', { name: 'Hand back' })).toBeNull();
  await openAs(org.handler, `cases/${item.id}/hand_back`);
  await screen.findByText(/^You have already handed this case back/);

  for (const { id } of [org.manager, org.handler])
    item = await actOn(org.manager, item, { type: 'assign', to: id });
  await openAs(org.handler, `cases/${item.id}`);
  await press('More');
  await screen.findByRole('button', { name: 'Hand back' });
});

it('Reopen warns the member whose rating promoted the case, and no other', async () => {
  await reported(null);
  const { id } = await actOn(org.handler, await reported('critical'), {
    type: 'reject',
    text: 'Normal wear',
  });
  await openAs(org.handler, `cases/${id}/reopen`);
  await screen.findByText(/^Your own rating moved/);
  await openAs(org.manager, `cases/${id}/reopen`);
  await screen.findByText('The case becomes yours.');
  expect(screen.queryByText(/^Your own rating moved/)).toBeNull();
});

it('a case shows its place, and Take shows instead how many it passes over', async () => {
  await reported('high');
  const { id } = await reported('low');
  await reported(null);
  await openAs(org.handler, `cases/${id}`);
  await screen.findByText('No. 3 at North');
  expect(screen.queryByText(/ahead/)).toBeNull();
  await press('More');
  await press('Take');
  await screen.findByText(/^1 case at North stands ahead.*reported later are not counted/);
  expect(screen.queryByText(/No\. \d/)).toBeNull();
});

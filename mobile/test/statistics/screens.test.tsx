import { fireEvent, screen } from '@testing-library/react-native';
import type { Fairness } from '@vehicle-cases/domain';
import { api } from '@/store/api';
import { makeOrganisation, openAs, press, reportCase } from '../support';

afterEach(() => jest.restoreAllMocks());

test('an Overview tile opens its cases', async () => {
  const org = await makeOrganisation();
  await reportCase(org);
  await openAs(org.manager, 'overview');
  await screen.findByRole('button', { name: 'Overdue: 0' });
  await press('New: 1');

  expect(await screen.findByRole('button', { name: 'Remove filter: New' })).toBeOnTheScreen();
  expect(await screen.findByText('#1 · ABC-123')).toBeOnTheScreen();
});

test('Statistics draws the weeks once it knows its width, and explains a figure', async () => {
  const org = await makeOrganisation();
  await reportCase(org);
  await openAs(org.manager, 'statistics');
  const chart = await screen.findByLabelText(/^Cases per week\. Busiest.*1 case/);
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320, height: 184 } } });

  expect(chart.findByType('RNSVGPath' as never).props.d).toMatch(/^M[^M]+z$/);
  expect(screen.getByRole('button', { name: 'Resolved within SLA: –' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'ABC-123: 1 case' })).toBeOnTheScreen();
  expect(await screen.findByText(/^A comparison needs two depots/)).toBeOnTheScreen();
  await press('What “Median time to resolve” means');
  expect(await screen.findByText(/^Half of the cases resolved/)).toBeOnTheScreen();
});

test('among 50 depots the late one comes first, and the rest are a tap away', async () => {
  const org = await makeOrganisation();
  await reportCase(org);
  const groups: Fairness['groups'] = Array.from({ length: 50 }, (_, number) => ({
    depot_id: `depot-${number}`,
    depot_name: `Depot ${number}`,
    severity: 'high',
    count: 12,
    median_first_rating_seconds: 600,
    median_first_assignment_seconds: number === 37 ? 36_000 : 3600,
    within_sla_percent: number === 37 ? 40 : 90,
    rejected_percent: 0,
  }));
  const { fairness } = api.statistics;
  jest
    .spyOn(api.statistics, 'fairness')
    .mockImplementation(async (query) => ({ ...(await fairness(query)), groups }));
  await openAs(org.manager, 'statistics');
  const rows = (): string[] => screen.getAllByText(/^Depot \d+$/).map(({ props }) => String(props.children));

  expect(await screen.findByText('Depot 37 is late')).toBeOnTheScreen();
  expect(rows()).toEqual(['Depot 37', 'Depot 0', 'Depot 1', 'Depot 10', 'Depot 11']);
  await press('Show 45 more');
  expect(rows()).toHaveLength(50);
});

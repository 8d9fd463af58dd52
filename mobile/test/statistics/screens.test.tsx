import { fireEvent, screen } from '@testing-library/react-native';
import { makeOrganisation, openAs, press, reportCase } from '../support';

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
  expect(screen.getByRole('button', { name: 'Resolved within SLA: –, Before: –' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'ABC-123: 1 case' })).toBeOnTheScreen();
  expect(await screen.findByText(/^Too few cases to compare depots/)).toBeOnTheScreen();
  await press('What “Median time to resolve” means');
  expect(await screen.findByText(/^Half of the cases resolved/)).toBeOnTheScreen();
});

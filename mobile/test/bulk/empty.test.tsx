import { screen } from '@testing-library/react-native';
import { makeOrganisation, openAs, press } from '../support';

it('Triage and selection say so when an organisation has no cases', async () => {
  const { manager } = await makeOrganisation();
  await openAs(manager, 'triage');
  await screen.findByText('Every case is rated');

  await openAs(manager, 'cases');
  await press(/^Select/);
  await press('Select all');
  await screen.findByText('There are no open cases to select.');
  await press("Move all of one person's cases");
  await screen.findByText('Nobody has an open case');
});

import { logDetails } from '@/lib/admin/log-words';
import { i18n } from '@/lib/i18n';

const wording = { t: i18n.t, depotName: () => 'North', dateTime: String };

it('leaves an empty make out of a new vehicle, and calls it none in a change', () => {
  const created = { subject_name: 'AB-123', before: null, after: { make: '', model: 'FL' } };
  expect(logDetails(created, wording)).toEqual(['Model: FL']);
  const changed = { subject_name: 'AB-123', before: { make: '' }, after: { make: 'Volvo' } };
  expect(logDetails(changed, wording)).toEqual(['Make: from none to Volvo']);
});

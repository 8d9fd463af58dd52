import { expect, expectAccessible, reportCase, test } from './support';
import { button, field, radio, shown } from './support/locators';

test('a depot gets its week and closed dates as people type them, and the log says so', async ({
  org,
  openAs,
  apiOf,
}) => {
  const { id } = org.depots[0];
  const page = await openAs(org.admin, 'admin/depots');
  await button(page, /^North/).click();
  await radio(page, 'Set hours').click();
  await field(page, 'Monday').fill('7.30-12, 13-16');
  await expect(shown(page, 'Saved as 07:30–12:00, 13:00–16:00')).toBeVisible();
  await field(page, 'Friday').fill('22-6');
  await expect(shown(page, '22:00–06:00, closing the next day')).toBeVisible();
  await field(page, 'Sunday').fill('9am-4pm');
  await page.getByLabel('Add a closed date').fill('2031-12-25');
  await button(page, 'Add another').click();
  await page.getByLabel('Add a closed date').fill('2031-12-24');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Write the hours as 07:00–16:00, on the 24-hour clock.');
  await expectAccessible(page);

  await field(page, 'Sunday').fill('');
  await apiOf(org.admin).depots.change(id, { name: 'Northside' });
  await button(page, 'Save').click();
  await expect(page).toHaveURL(/depots$/);
  expect(await apiOf(org.admin).depots.get(id)).toMatchObject({
    name: 'Northside',
    opening_hours: {
      mon: [
        ['07:30', '12:00'],
        ['13:00', '16:00'],
      ],
      fri: [['22:00', '06:00']],
      sun: [],
    },
    closed_dates: ['2031-12-24', '2031-12-25'],
  });
  await page.goto('admin/log');
  await expect(
    shown(page, /^Opening hours: from Always open to Monday 07:30–12:00, 13:00–16:00; Tuesday/),
  ).toBeVisible();
  await expect(shown(page, 'Closed dates added: 2031-12-24, 2031-12-25')).toBeVisible();
});

test("the SLA's example follows the form in the organisation's zone, and a rating then says opening time", async ({
  org,
  openAs,
  apiOf,
}) => {
  await apiOf(org.admin).depots.change(org.depots[0].id, {
    opening_hours: { mon: [['07:00', '16:00']], fri: [['07:00', '16:00']] },
  });
  const page = await openAs(org.admin, 'admin', { timezoneId: 'Asia/Tokyo' });
  await button(page, /^SLA hours/).click();
  const example = page.getByTestId('sla-example');
  await expect(example).toHaveText(/reported Fri .* 15:00.*CriticalFri .* 19:00High/);
  await page.getByRole('checkbox', { name: 'Critical' }).click();
  await expect(example).toHaveText(/CriticalMon .* 10:00HighSat/);
  await expect(shown(page, 'Here a graver case would be due after a milder one.')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Low' }).click();
  await field(page, 'Low, hours').fill('8760');
  await expect(shown(page, /would take over five years/)).toBeVisible();
  await field(page, 'Low, hours').fill('168');
  await button(page, 'Save').click();
  await expect(page).toHaveURL(/admin$/);

  await page.goto(`cases/${(await reportCase(org)).id}/set_severity`);
  await expect(radio(page, /^Low/)).toContainText('168 h of opening time · due');
  await expect(radio(page, /^High/)).toContainText('24 h · due');
});

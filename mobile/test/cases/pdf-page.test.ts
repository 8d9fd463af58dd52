import { checkpointText } from '@vehicle-cases/domain';
import { casePage } from '@/lib/pdf/case-page';
import { apiOf, makeOrganisation, reportCase, runWorker, type Person } from '../support/server';
import { actOn } from './steps';

async function printed(reader: Person, id: string): Promise<string> {
  const page = casePage(await apiOf(reader).exportCase(id), [], 'en');
  return page.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ');
}

test("a PDF has the workshop's actions, with every time in the organisation's zone", async () => {
  const org = await makeOrganisation();
  const duplicate = await reportCase(org, { drivable: false }, org.otherReporter);
  const { id } = await reportCase(org, { odometer_km: 301464 });
  await actOn(org.handler, duplicate, { type: 'duplicate', to: id });
  for (const action of [
    { type: 'correct', odometer_km: 154754, text: 'Read again' },
    { type: 'set_severity', to: 'high' },
    { type: 'take' },
    { type: 'start' },
    { type: 'wait', until: '2099-03-04' },
    { type: 'hand_back', text: 'Off sick' },
  ]) {
    await actOn(org.handler, await apiOf(org.handler).cases.get(id), action);
  }

  const forStaff = await printed(org.manager, id);
  expect(forStaff).toMatch(/Parts expected 4 Mar 2099 Also reported as #1 .* has stopped it since/);
  expect(forStaff).toMatch(/301,464.km → 154,754.km.* asked for a new assignee.* internal note Off sick/);
  expect(forStaff).not.toContain('UTC');
  expect(await printed(org.reporter, id)).not.toMatch(/Off sick|internal note|#1 /);
  expect(await printed(org.otherReporter, duplicate.id)).not.toMatch(/#2 |reject/i);
});

test("staff's PDF has the ledger's checkpoint, and a reporter's has none", async () => {
  const org = await makeOrganisation();
  const { id } = await reportCase(org);
  await runWorker();
  const checkpoint = await apiOf(org.handler).ledger.checkpoint();
  expect(checkpoint.size).toBeGreaterThan(0);
  expect(await printed(org.handler, id)).toContain(checkpointText(checkpoint));
  expect(await printed(org.reporter, id)).not.toMatch(new RegExp(`${checkpoint.root}|Checkpoint of`));
});

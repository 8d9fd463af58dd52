import {
  findingFilters,
  findingsIn,
  FLAGS,
  ROLES,
  STAGES,
  STATUSES,
  type CaseRow,
  type Depot,
  type Fairness,
  type Page,
  type Stats,
} from '@vehicle-cases/domain';
import { describe, afterAll, beforeAll, expect, test } from 'vitest';
import { fairnessByHand } from '../statistics/by-hand';
import { seedSample } from '../../src/trial/sample/seed';
import { auditRecord } from '../../../test-support/audit';
import { readCase } from '../../../test-support/cases';
import { makePerson, type Person } from '../../../test-support/person';
import { startServer, type TestServer } from '../../../test-support/server';

describe.each(['2027-01-01T00:05:00Z', '2028-07-16T21:50:00Z'])('the sample made at %s', (now) => {
  let server: TestServer;
  let manager: Person;

  async function items<Row>(url: string): Promise<Row[]> {
    return (await manager.call<Page<Row>>('GET', url)).body.items;
  }

  beforeAll(async () => {
    server = await startServer();
    server.clock.set(now);
    const { org_id } = await server.database.asOwner(async (db) => {
      await seedSample(db, server.photoStore, 'https://issuer.example', server.clock.now());
      return db.selectFrom('depots').select('org_id').executeTakeFirstOrThrow();
    });
    manager = await makePerson(server, { org_id, role: 'manager' });
  });
  afterAll(() => server.close());

  test('has 300 cases with a sound record', async () => {
    const { faults, counts } = await auditRecord(server);
    expect(faults).toEqual([]);
    expect(counts).toMatchObject({ cases: 300, faults: 0 });
    expect(counts.photos).toBeGreaterThan(50);
  });

  test('has nothing that happens in the future', async () => {
    const later = await server.database.asOwner((db) =>
      db.selectFrom('case_events').select('id').where('created_at', '>', now).execute(),
    );
    expect(later).toEqual([]);
  });

  test('shows every flag and status, unrated cases, and answers a search', async () => {
    const filters = [
      ...FLAGS.map((flag) => `flag=${flag}`),
      ...STATUSES.map((status) => `status=${status}`),
      'status=open&severity=none',
      'q=windscreen',
    ];
    for (const filter of filters) expect(await items<CaseRow>(`/cases?${filter}`), filter).not.toEqual([]);
  });

  test('has a few vehicles off the road, and one of them is held by a closed case', async () => {
    const stopped = await items('/vehicles?off_road=true');
    expect(stopped.length).toBeGreaterThan(2);
    expect(stopped.length).toBeLessThan(10);
    expect(await items('/cases?off_road=true&status=closed')).toHaveLength(1);
  });

  test('has unread alerts for reporters and staff, and not a year of them', async () => {
    await server.app.worker.runUntilIdle();
    const unread = await server.database.asOwner((db) =>
      db
        .selectFrom('alerts')
        .innerJoin('members', 'members.id', 'member_id')
        .select(['role', (rows) => rows.fn.countAll().as('count')])
        .where('read_at', 'is', null)
        .groupBy(['member_id', 'role'])
        .execute(),
    );
    expect(new Set(unread.map(({ role }) => role))).toEqual(new Set(ROLES));
    expect(Math.max(...unread.map(({ count }) => count))).toBeLessThan(30);
  });

  test("names Harbour alone, with the count and the stage that its cases' timelines give", async () => {
    const { groups, from, to } = (await manager.call<Fairness>('GET', '/stats/fairness')).body;
    const [finding, ...others] = findingsIn(groups);
    expect([finding.matter, finding.depot?.name, others]).toEqual(['late', 'Harbour Depot', []]);

    const filters = Object.entries({ ...findingFilters(finding, 'wrong'), from, to });
    const query = filters.flatMap(([name, value]) => (value === undefined ? [] : `${name}=${value}`));
    const rows = await items<CaseRow>(`/cases?${query.join('&')}`);
    expect(rows).toHaveLength(finding.counts.wrong);
    const cases = await Promise.all(rows.map((row) => readCase(manager, row)));
    const byHand = fairnessByHand(cases, { from: '2000-01-01', to: '2099-01-01' }, 'UTC', server.clock.now());
    const seconds = (stage) => byHand.groups.reduce((all, group) => all + group.missed_seconds[stage], 0);
    expect(seconds(finding.stage?.stage)).toBe(Math.max(...STAGES.map(seconds)));
  });

  test('has one depot that is plainly later than the others', async () => {
    const shares = new Map<string, number>();
    for (const { id, name } of await items<Depot>('/depots')) {
      const { body } = await manager.call<Stats>('GET', `/stats?level=depot&id=${id}&period=90d`);
      shares.set(name, body.within_sla_percent ?? Number.NaN);
    }
    expect(shares.get('Harbour Depot')).toBeLessThan(60);
    expect(shares.get('North Depot')).toBeGreaterThan(80);
    expect(shares.get('Central Depot')).toBeGreaterThan(75);
  });
});

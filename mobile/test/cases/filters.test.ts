import type { CaseFilters } from '@vehicle-cases/domain';
import { fromParams, toParams } from '@/lib/cases/filter-params';
import { withDate, withStatusToggled } from '@/lib/cases/filters';

it('reads back the filters that it put in an address', () => {
  const filters: CaseFilters = {
    status: ['open', 'rejected'],
    severity: ['none'],
    assignee: 'me',
    flag: 'downgraded',
    date: 'closed',
    from: '2026-11-30',
    q: '100%, a_b',
    sort: 'age',
  };
  expect(fromParams(toParams(filters))).toEqual(filters);
});

it('leaves out what a mistyped address holds', () => {
  expect(fromParams({ status: 'new,lost', depot: 'north', to: '2026-02-30', sort: 'age' })).toEqual({
    sort: 'age',
  });
});

it('splits a group of statuses when one is unticked, and joins it again', () => {
  expect(withStatusToggled(['open'], 'new')).toEqual(['assigned', 'in_progress', 'waiting']);
  expect(withStatusToggled(['assigned', 'in_progress', 'waiting', 'resolved'], 'new')).toEqual([
    'open',
    'resolved',
  ]);
  expect(withStatusToggled(['new'], 'new')).toBeUndefined();
});

it('never makes a period that ends before it starts', () => {
  const period = { from: '2026-03-01', to: '2026-03-31' };
  expect(withDate(period, 'from', '2026-04-01')).toEqual({ from: '2026-04-01' });
  expect(withDate(period, 'to', '2026-03-01')).toEqual({ from: '2026-03-01', to: '2026-03-01' });
});

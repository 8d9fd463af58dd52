import { spansText, typedSpans } from '@/lib/admin/typed-hours';

it.each([
  ['07:00–16:00', '07:00–16:00'],
  [' 7 - 16 ', '07:00–16:00'],
  ['0700-1600', '07:00–16:00'],
  ['730−1615', '07:30–16:15'],
  ['7.30—12; 13-24', '07:30–12:00, 13:00–24:00'],
  ['7-12 13-16', '07:00–12:00, 13:00–16:00'],
  ['\u200e7-16', '07:00–16:00'],
  ['Stängt', ''],
  ['', ''],
])('reads %j as %j', (typed, read) => {
  expect(spansText(typedSpans(typed)!)).toBe(read);
});

it.each(['7am-4pm', '7', '7-', '7:5-16', '7-12-16', '7-121300-1600', '7,30-16'])(
  'cannot read %j',
  (typed) => {
    expect(typedSpans(typed)).toBeNull();
  },
);

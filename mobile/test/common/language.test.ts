import fc from 'fast-check';
import '../../../domain/test/seed';
import { compareNames, i18n } from '@/lib/i18n';
import { formatsFor } from '@/lib/i18n/format';
import { textsIn } from '@/lib/locales';

const en = formatsFor('en');
const sv = formatsFor('sv');
const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

function placeholders(texts: object, prefix = ''): [string, string[]][] {
  return Object.entries(texts).flatMap(([key, text]): [string, string[]][] => {
    if (typeof text !== 'string') return placeholders(text, `${prefix}${key}.`);
    // "One case" may spell its number out.
    const names = text.match(/\{\{\w+/g)?.filter((name) => !(key.endsWith('_one') && name === '{{count'));
    return [[prefix + key, [...new Set(names)].sort()]];
  });
}

test('every Swedish text has the placeholders of its English one', () => {
  expect(Object.fromEntries(placeholders(textsIn('sv')))).toEqual(
    Object.fromEntries(placeholders(textsIn('en'))),
  );
});

test.each([
  [5000, '1 min', '1 min'],
  [4 * HOUR - 3000, '4 h', '4 tim'],
  [-200 * MINUTE, '3 h 20 min', '3 tim 20 min'],
  [24 * HOUR - 10_000, '1 d', '1 d'],
  [52 * HOUR + 40 * MINUTE, '2 d 4 h', '2 d 4 tim'],
])('%d ms is %s', (milliseconds, english, swedish) => {
  expect([en.duration(milliseconds), sv.duration(milliseconds)]).toEqual([english, swedish]);
});

test('a moment names its weekday, its date or also its year, as far as needed', () => {
  const now = new Date(2027, 0, 6, 12);
  expect(en.moment(new Date(2027, 0, 5, 14), now)).toBe('Tue 14:00');
  expect(en.moment(new Date(2027, 0, 12, 14), now)).toBe('12 Jan 14:00');
  expect(sv.moment(new Date(2026, 4, 12, 14), now)).toBe('12 maj 2026 14:00');
});

test('a time just ahead of the clock is "just now", and an earlier one keeps its largest unit', () => {
  const now = new Date(2027, 0, 6, 12);
  expect(en.ago(new Date(2027, 0, 6, 12, 0, 5), now)).toBe('just now');
  expect(sv.ago(new Date(2027, 0, 6, 8, 40), now)).toBe('för 3 tim sedan');
});

test('numbers follow the language', () => {
  expect([en.number(123456), en.percent(66.666)]).toEqual(['123,456', '66.7\u00a0%']);
  expect([sv.number(123456), sv.percent(75)]).toEqual(['123\u00a0456', '75\u00a0%']);
});

test("a number is written as the platform's own formats would", () => {
  fc.assert(
    fc.property(fc.integer({ min: -1e9, max: 1e9 }), fc.constantFrom(1, 4, 7, 100), (whole, divisor) => {
      const value = whole / divisor;
      const expected = (locale) => value.toLocaleString(locale, { maximumFractionDigits: 1 });
      expect([en.number(value), sv.number(value)]).toEqual([expected('en-GB'), expected('sv')]);
    }),
  );
});

test.each([
  ['sv', ['Ystad', 'Åre', 'Älvsjö']],
  ['en', ['Älvsjö', 'Åre', 'Ystad']],
])('names follow the alphabet of %s', async (language, order) => {
  await i18n.changeLanguage(language);
  expect(['Åre', 'Ystad', 'Älvsjö'].sort(compareNames)).toEqual(order);
});

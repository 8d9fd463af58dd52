import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  checkInput,
  descriptionField,
  inviteCodeField,
  registrationField,
  exactCaseNumber,
  matchesSearch,
  typedOdometerField,
  typedRegistration,
} from '../src';

function read(schema, input) {
  const checked = checkInput(schema, input);
  return checked.ok ? checked.value : { problem: checked.fields.body };
}

describe('the odometer', () => {
  it.each([
    '123456',
    '123 456',
    '123,456',
    '123.456',
    '123456 km',
    ' 123\u202f456KM ',
    '123’456',
    '１２３４５６',
    '\u202a123456\u202c',
  ])('reads %j as 123456', (typed) => expect(read(typedOdometerField, typed)).toBe(123456));

  it.each(['1234,5', '12.34', '1,234.567', '0.500', '-5', '12e3', '1200 mi'])(
    'asks for whole kilometres for %j',
    (typed) => expect(read(typedOdometerField, typed)).toEqual({ problem: 'odometer_whole' }),
  );

  it('is optional, and ends at 2,000,000', () => {
    expect(read(typedOdometerField, '  ')).toBeNull();
    expect(read(typedOdometerField, '2 000 001')).toEqual({ problem: 'odometer_range' });
    expect(read(typedOdometerField, '9'.repeat(12))).toEqual({ problem: 'odometer_range' });
  });

  it('reads a reading however these locales write it', () => {
    const locale = fc.constantFrom('en', 'sv', 'de', 'fr', 'de-CH');
    fc.assert(
      fc.property(
        fc.nat(2_000_000),
        locale,
        (km, tag) => read(typedOdometerField, `${km.toLocaleString(tag)} km`) === km,
      ),
    );
  });
});

describe('a registration', () => {
  it.each([
    [' ab-123 ', 'AB-123'],
    ['a\u030ake–12', 'ÅKE-12'],
    ['ав123', 'АВ123'],
    ['\u200eABC-123', 'ABC-123'],
    ['\u202a abc-\u00ad123 \u202c', 'ABC-123'],
    ['ab 123', { problem: 'registration_spaces' }],
    ['a', { problem: 'registration_form' }],
    ['--', { problem: 'registration_form' }],
    ['ab_123', { problem: 'registration_form' }],
    ['ABCDEFGHIJK', { problem: 'registration_form' }],
  ])('%j gives %j', (typed, expected) => expect(read(registrationField, typed)).toEqual(expected));

  it('gets a hyphen for a typed space in the form', () => {
    expect(typedRegistration(' ab  - 123 ')).toBe('AB-123');
  });
});

describe('a description', () => {
  it.each([
    ['ten chars\0!', 'bad_characters'],
    ['half a pair \ud83d', 'bad_characters'],
    ['🚚'.repeat(9), 'description_length'],
    [`short${'\u200b'.repeat(5)}`, 'description_length'],
    [`x${'\u200b'.repeat(1991)}123456789`, 'description_length'],
    ['x'.repeat(2001), 'description_length'],
    [7, 'wrong_type'],
    [undefined, 'required'],
  ])('refuses faulty text %#', (typed, problem) =>
    expect(read(descriptionField, typed)).toEqual({ problem }),
  );

  it('counts code points, after trimming', () => {
    expect(read(descriptionField, ` ${'🚚'.repeat(2000)}\n`)).toBe('🚚'.repeat(2000));
  });
});

it('takes an invite code in any case, with spaces and dashes', () => {
  expect(read(inviteCodeField, ' k7m-2qx ')).toBe('K7M2QX');
  expect(read(inviteCodeField, '\u3164K7M2QX\u200e')).toBe('K7M2QX');
});

it.each([
  ['#12', 12],
  ['12', 12],
  ['# 12', 12],
  ['Ärende #12', 12],
  ['#12 · AB-123', 12],
  ['bus 12', null],
  ['ab-12', null],
])('takes the search %j to name case %j', (q, number) => expect(exactCaseNumber(q)).toBe(number));

it('finds a description by any of its parts, as typed', () => {
  const text = fc.string({
    unit: fc.constantFrom(...'aÅß #2·-’%\u00a0Σİ', 'case ', 'o\u0308'),
    minLength: 3,
  });
  fc.assert(
    fc.property(text, text, text, (before, part, after) =>
      matchesSearch({ number: 1, registration: 'XYZ-999', description: before + part + after }, part),
    ),
  );
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  foldText,
  listQuerySchema,
  locationTextField,
  nameField,
  searchMatcher,
  visibleLength,
} from '../src';

const INVISIBLE = [...'\u200b\u200d\u200e\u2060\u202e\ufeff\u00ad\u3164\u2800\ufe0f\u0007\u{e0020}'];
const invisible = fc.string({ unit: fc.constantFrom(...INVISIBLE), minLength: 1 });
const anyText = fc.string({ unit: fc.oneof(fc.string({ unit: 'grapheme', maxLength: 1 }), fc.string()) });

describe('invisible characters', () => {
  it('add nothing to a least length, and spaces count only between what is seen', () => {
    fc.assert(
      fc.property(invisible, (unseen) => {
        expect(visibleLength(`${unseen} ${unseen}a ${unseen}b ${unseen}`)).toBe(3);
      }),
    );
  });

  it('make no name, no place and no search by themselves', () => {
    fc.assert(
      fc.property(invisible, (unseen) => {
        expect(nameField.safeParse(unseen).success).toBe(false);
        expect(locationTextField.parse(unseen)).toBe('');
        expect(listQuerySchema.parse({ q: unseen }).q).toBeUndefined();
        expect(listQuerySchema.parse({ q: `${unseen} #12 ${unseen}` }).q).toBe('#12');
      }),
    );
  });

  it('stay in a text that can be seen, where they join an emoji', () => {
    expect(nameField.parse('👩‍🔧 Workshop ❤️')).toBe('👩‍🔧 Workshop ❤️');
  });
});

describe('folding', () => {
  it.each([
    ['İzmir', 'izmir'],
    ['IĞDIR ığdır', 'igdir igdir'],
    ['Bakre DÖRR', 'bakre dorr'],
    ['do\u0308rr', 'dorr'],
    ['Won’t won´t', "won't won't"],
    ['”Stop” „now“', '"stop" "now"'],
    [' Brake \u00a0\n\tpedal\u3000', 'brake pedal'],
    ['bro\u00adms\u200b \u200e x', 'broms x'],
    ['Tromsø Łódź Straße', 'tromso lodz strasse'],
    ['ΟΔΌΣ οδός', 'οδοσ οδοσ'],
    ['ＡＢ–１２', 'ab-12'],
    ['100% a_b', '100% a_b'],
  ])('makes %j into %j', (text, folded) => expect(foldText(text)).toBe(folded));

  it('leaves a folded text as it is', () => {
    fc.assert(fc.property(anyText, (text) => foldText(foldText(text)) === foldText(text)));
  });

  it('keeps every part of a text within the whole', () => {
    fc.assert(
      fc.property(anyText, anyText, anyText, (before, part, after) =>
        foldText(before + part + after).includes(foldText(part)),
      ),
    );
  });
});

it.each([
  ['İzmir', 'İzmir', true],
  ['yard north', 'North yard', true],
  ['north dock', 'North yard', false],
  ['abc123', 'ABC-123', true],
  ['abc – 123', 'ABC123', true],
  ['a_b', 'axb', false],
  ['-', 'ABC-123', false],
  [' \u200b', 'Anything', true],
])('a search for %j in %j gives %j', (search, text, found) =>
  expect(searchMatcher(search)(text)).toBe(found),
);

import { foldText, matchesSearch } from '@vehicle-cases/domain';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { trigramBits } from '../../src/db/trigram-bits';
import { makeOrganisation } from '../../../test-support/organisation';
import { startServer } from '../../../test-support/server';
import { countAsLarge, listed, numbers, storeCases } from './helpers';

const server = await startServer();
afterAll(() => server.close());

// Few letters, so that texts share runs. Some fold to two letters or none, and one takes two UTF-16 units.
const LETTERS = [...'abcABÅäßæﬁж火🚚12-%_’\u0308\u200b   '];
const letters = (minLength, maxLength) => fc.array(fc.constantFrom(...LETTERS), { minLength, maxLength });

test.each(['small', 'large'])(
  'a search in a %s organisation finds what the rule gives, whatever the letters',
  async (size) => {
    const org = await makeOrganisation(server);
    const texts = fc.sample(letters(3, 60), 40);
    const createdAt = server.clock.now();
    await storeCases(
      server,
      org,
      texts.map((text) => ({ createdAt, description: `Fault here ${text.join('')}` })),
    );
    if (size === 'large') await countAsLarge(server, org);
    const rows = await listed(org.handler, 'sort=age');
    const piece = fc
      .tuple(fc.constantFrom(...texts), fc.nat(), fc.integer({ min: 2, max: 7 }))
      .map(([text, start, length]) =>
        text
          .slice(start % text.length)
          .slice(0, length)
          .join(''),
      );
    const search = fc
      .array(fc.oneof({ arbitrary: piece, weight: 5 }, { arbitrary: fc.constant('abc-123'), weight: 1 }), {
        minLength: 1,
        maxLength: 2,
      })
      .map((pieces) => pieces.join(' '))
      .filter((q) => foldText(q) !== '');

    let found = 0;
    await fc.assert(
      fc.asyncProperty(search, async (q) => {
        const expected = rows.filter((row) => matchesSearch(row, q)).map(({ number }) => number);
        expect(await numbers(org.handler, `sort=age&q=${encodeURIComponent(q)}`)).toEqual(expected);
        if (expected.length > 0 && expected.length < rows.length) found++;
      }),
    );
    expect(found).toBeGreaterThan(30);
  },
);

test('the stored bits of a text stay the same from release to release', () => {
  const set = [...trigramBits('left wing mirror 🚚🚚 is off')].flatMap((bit, at) => (bit === '1' ? at : []));
  expect(set).toEqual([2, 9, 29, 32, 33, 39, 52, 63, 89, 103, 116]);
});

import fc from 'fast-check';

import { insertByName, sortByName } from './sortByName';

it.each([
  ['numbers by value', ['web2', 'web10']],
  ['letters without regard to case', ['alpha', 'Beta', 'gamma']],
  ['an accented letter beside its base letter', ['Ärzte', 'Berlin', 'Évry', 'Zürich']],
])('sorts %s', (_, expectedNames) => {
  const items = [...expectedNames].reverse().map((name) => ({ name }));

  expect(sortByName(items).map(({ name }) => name)).toEqual(expectedNames);
});

it('inserts at the index that sorting would choose', () => {
  const itemArbitrary = fc.record({ name: fc.string({ maxLength: 4 }) });
  const property = fc.property(fc.array(itemArbitrary), itemArbitrary, (items, item) => {
    expect(insertByName(sortByName(items), item)).toEqual(sortByName([...items, item]));
  });

  fc.assert(property, { seed: 1 });
});

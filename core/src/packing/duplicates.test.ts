import fc from 'fast-check';
import { missingFrom, packingKey } from '.';

test.each([
  ['T-shirts', ' t shirt'],
  ['Tshirt', 'T‑Shirts'],
  ['Sun cream', 'SUNCREAM'],
  ['Crème', 'creme'],
  ['Battery', 'Batteries'],
  ['Hoodie', 'Hoodies'],
  ['Scarf', 'Scarves'],
  ['Pocket knife', 'Pocket knives'],
  ['Glove', 'Gloves'],
  ['Dress', 'Dresses'],
  ['Toothbrush', 'Tooth brushes'],
  ['Contact lens', 'Contact lenses'],
  ['Shoe', 'Shoes'],
  ['Suitcase', 'Suitcases'],
  ['Key', 'Keys'],
  ['Photo', 'Photos'],
])('%j and %j are one item', (a, b) => {
  expect(packingKey(a)).toBe(packingKey(b));
});

test.each([
  ['Cap', 'Cape'],
  ['Kit', 'Kites'],
  ['Shirts', 'T-shirts'],
  ['USB-C cable', 'USB-A cable'],
  ['傘', '靴'],
  ['🧦', '👟'],
])('%j and %j are two items', (a, b) => {
  expect(packingKey(a)).not.toBe(packingKey(b));
});

test('a merge adds what the list lacks, once', () => {
  const incoming = [{ name: 'Socks' }, { name: 'Sun hat' }, { name: 'Sunhats' }];
  expect(missingFrom([{ name: 'sock' }], incoming)).toEqual([{ name: 'Sun hat' }]);
});

test('merging the same items again adds nothing', () => {
  const items = fc.array(fc.record({ name: fc.string() }));
  const property = fc.property(items, items, (list, incoming) => {
    expect(missingFrom([...list, ...missingFrom(list, incoming)], incoming)).toEqual([]);
  });
  fc.assert(property, { seed: 1 });
});

import fc from 'fast-check';
import { byOrder, orderAfter, placeAt } from '.';

const listOf = (ids) => ids.map((id, index) => ({ id, order: orderAfter([], index) }));

test('a move writes one record', () => {
  expect(placeAt(listOf(['a', 'b', 'c']), 'x', 1)).toHaveLength(1);
});

test('a record lands where it was put, also among tied and crowded neighbours', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -3, max: 3 })), fc.nat(), (orders, pick) => {
      const others = orders.map((order, index) => ({ id: `r${index}`, order })).sort(byOrder);
      const index = pick % (others.length + 1);
      const merged = new Map([...others, ...placeAt(others, 'x', index)].map((r) => [r.id, r]));

      const ids = [...merged.values()].sort(byOrder).map(({ id }) => id);
      expect(ids).toEqual(others.map(({ id }) => id).toSpliced(index, 0, 'x'));
    }),
    { seed: 1 }
  );
});

test.each([
  [Number.MIN_SAFE_INTEGER, 0, ['x', 'a']],
  [Number.MAX_SAFE_INTEGER, 1, ['a', 'x']],
])('a move past the order %d renumbers the list', (order, index, ids) => {
  expect(placeAt([{ id: 'a', order }], 'x', index)).toEqual(listOf(ids));
});

test('a record can be added after the highest valid order', () => {
  expect(orderAfter([{ order: Number.MAX_SAFE_INTEGER }])).toBe(Number.MAX_SAFE_INTEGER);
});

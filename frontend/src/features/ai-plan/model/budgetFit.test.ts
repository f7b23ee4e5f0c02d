import { createItineraryResult } from '../../../../../test/support/aiResults';
import { budgetFit } from './budgetFit';

test('a trip without a budget has the status noBudget', () => {
  expect(budgetFit(createItineraryResult([]), '50')).toEqual({ status: 'noBudget' });
});

test.each([
  { left: '200', shortfall: '0', cost: '50', expected: { status: 'within', share: 0.25 } },
  { left: '200', shortfall: '30', cost: '200', expected: { status: 'within', share: 1 } },
  { left: '200', shortfall: '30', cost: '200.01', expected: { status: 'over', by: '0.01' } },
  { left: '0', shortfall: '30', cost: '10', expected: { status: 'usedUp' } },
  { left: '0', shortfall: '0', cost: '0', expected: { status: 'within', share: 0 } },
])('a cost of $cost with $left left is $expected.status', ({ left, shortfall, cost, expected }) => {
  const budget = { left, shortfall, forLodging: '0', forExistingItems: '0' };
  expect(budgetFit(createItineraryResult([], { budget }), cost)).toMatchObject(expected);
});

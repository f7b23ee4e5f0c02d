import { accepting, planOf, tripOf, type TripSketch } from './trips';

const family = { partySize: 4, withChildren: true };
const week = (sketch: Partial<TripSketch>) => tripOf({ days: 7, to: ['Barcelona'], ...sketch });

test('a smaller budget gives a cheaper plan', async () => {
  const totals = [];
  for (const budget of ['9000', '3200', '2000', '1200', '700']) {
    totals.push(Number((await planOf(week({ budget }), family)).estimatedTotal));
  }
  expect(totals).toEqual([...new Set(totals)].sort((a, b) => b - a));
});

test('a tight budget keeps the best-known sight and names what it left out', async () => {
  const plan = await planOf(week({ budget: '1200' }), family);
  expect(plan.budget!.shortfall).toBe('0.00');
  expect(plan.items.map(({ title }) => title)).toContain('Sagrada Família');
  expect(plan.notices).toContainEqual(expect.stringContaining('Left out to save money'));
});

test('a budget that cannot be met gets the cheapest plan and its shortfall', async () => {
  const [none, little] = [
    await planOf(week({ budget: '0' })),
    await planOf(week({ budget: '50' })),
  ];
  expect(little.items).toEqual(none.items);
  expect(Number(none.budget!.shortfall) - Number(little.budget!.shortfall)).toBe(50);
  expect(little.notices).toContainEqual(
    expect.stringContaining(`falls short by about €${Number(little.budget!.shortfall)}`)
  );
});

test('only nights that are not yet paid are set aside', async () => {
  const booked = { budget: '3000', lodgings: [{ checkIn: '2027-04-13', checkOut: '2027-04-17' }] };
  const unpaid = await planOf(week(booked));
  const paid = await planOf(
    week({ ...booked, expenses: [{ amount: '500', category: 'lodging' }] })
  );
  const nightlyRate = Number(unpaid.budget!.forLodging) / 6;
  expect(nightlyRate).toBeGreaterThan(0);
  expect(Number(paid.budget!.forLodging)).toBe(2 * nightlyRate);
  expect(Number(paid.budget!.left)).toBe(2500 - Number(paid.budget!.forLodging));
});

test('a foreign budget is reduced by expenses at its own rate', async () => {
  const money = {
    budget: '100000',
    currency: 'JPY',
    homeCurrency: 'EUR',
    budgetRateToHome: '0.005',
  };
  const plan = await planOf(
    tripOf({ days: 1, to: ['Kyoto'], ...money, expenses: [{ amount: '100' }] })
  );
  expect(plan).toMatchObject({
    currency: 'JPY',
    estimatedTotal: expect.stringMatching(/^\d+00$/),
    budget: { left: '80000' },
  });
});

test('an accepted plan counts against the budget of the next', async () => {
  const trip = week({ budget: '3000' });
  const first = await planOf(trip);
  expect((await planOf(accepting(trip, first))).budget!.forExistingItems).toBe(
    first.estimatedTotal
  );
});

test("a meal follows the country's prices and the size of the party", async () => {
  const dinner = async (town: string, partySize: number) => {
    const { items } = await planOf(tripOf({ days: 4, to: [town] }), { partySize });
    return Number(items.find(({ title }) => title.startsWith('Dinner'))!.estimatedCost);
  };
  expect(await dinner('Zurich', 2)).toBeGreaterThan(3 * (await dinner('Hanoi', 2)));
  expect((await dinner('Zurich', 4)) / (await dinner('Zurich', 2))).toBeCloseTo(2, 1);
});

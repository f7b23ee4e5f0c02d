import { createIn, edit, newTrip } from '../support/changes';
import { describeInMemory } from '../support/eachStore';

describeInMemory('exchange rates in a push', (server) => {
  const JPY_PRICE = { amount: '1000', currency: 'JPY', rateToHome: '0.006' };
  let user, trip, expense;

  beforeEach(async () => {
    user = await server.signIn();
    trip = newTrip({ homeCurrency: 'EUR' });
    expense = {
      ...createIn(trip, 'expense', { ...JPY_PRICE, date: '2027-04-05' }),
      updatedAt: '2020-01-01T00:00:00.000Z',
    };
    await user.save(trip, expense);
  });

  test('a new rate converts to the current home currency by default', async () => {
    await user.save(edit(trip, { homeCurrency: 'USD' }), edit(expense, { rateToHome: '0.007' }));

    expect(await user.read(expense)).toMatchObject({
      rateToHome: '0.007',
      rateHomeCurrency: 'USD',
    });
  });

  test('a replayed change keeps the home currency of its rate', async () => {
    await user.save(edit(trip, { homeCurrency: 'USD' }), expense);

    expect(await user.read(expense)).toMatchObject({ ...JPY_PRICE, rateHomeCurrency: 'EUR' });
  });

  test('a change of currency without a rate is refused', async () => {
    const refusals = await user.push(edit(expense, { currency: 'USD' }));

    expect(refusals).toMatchObject([
      { code: 'invalid', fields: { rateToHome: expect.any(String) } },
    ]);
  });
});

import { allowanceOf } from './allowance';

const TODAY = '2027-04-16';
const TRIP = { endDate: '2027-04-21', budget: '2000', currency: 'EUR', homeCurrency: 'EUR' };

const createExpense = (amount, fields = {}) => ({
  amount,
  currency: 'EUR',
  rateToHome: '1',
  rateHomeCurrency: 'EUR',
  date: TODAY,
  ...fields,
});

test('the remaining budget is divided among the remaining days, today included', () => {
  expect(allowanceOf(TRIP, [createExpense('1350')], TODAY)).toMatchObject({
    status: 'left',
    left: '650.00',
    days: 6,
    perDay: '108.33',
  });
});

test('overspending is reported as a positive amount', () => {
  expect(allowanceOf(TRIP, [createExpense('2000.01')], TODAY)).toMatchObject({
    status: 'over',
    by: '0.01',
  });
});

test('without a budget it reports the totals of today and of the trip', () => {
  const expenses = [createExpense('30'), createExpense('100', { date: '2027-04-15' })];
  expect(allowanceOf({ ...TRIP, budget: null }, expenses, TODAY)).toMatchObject({
    status: 'noBudget',
    spentToday: '30.00',
    spent: '130.00',
  });
});

test('an expense with a rate for another home currency is excluded and counted', () => {
  const expense = createExpense('9', { currency: 'GBP', rateHomeCurrency: 'USD' });
  expect(allowanceOf(TRIP, [expense], TODAY)).toMatchObject({ left: '2000.00', needingRate: 1 });
});

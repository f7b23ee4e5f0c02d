import { checkRecord, derivedId, newRecord, parseFields, routineInstanceId } from '.';

const userId = '0b0e7c1c-6f0a-4a53-9a53-3f1f2b6d7a10';
const context = { userId, homeCurrency: 'EUR', stamp: '2027-01-07T10:00:00.000Z' };
const errorsOf = (kind, fields) => checkRecord(kind, newRecord(kind, fields, context));

describe('fields', () => {
  test('are normalised', () => {
    expect(parseFields('task', { title: ' Call ', doneAt: '2027-01-07T12:00:00+02:00' })).toEqual({
      ok: true,
      value: { title: 'Call', doneAt: '2027-01-07T10:00:00.000Z' },
    });
  });

  test.each([
    ['task', 'title', '   '],
    ['task', 'title', 'x'.repeat(201)],
    ['task', 'notes', 'a\0b'],
    ['task', 'notes', 'half \ud83d'],
    ['task', 'dueDate', '2027-02-30'],
    ['task', 'dueDate', '0000-01-01'],
    ['task', 'doneAt', 'yesterday'],
    ['task', 'xpGranted', 11],
    ['task', 'ownerId', userId],
    ['task', 'constructor', 1],
    ['user', 'isPremium', true],
    ['user', 'email', 'a@example.com'],
    ['user', 'deleted', true],
    ['user', 'tz', 'Mars/Olympus'],
    ['expense', 'amount', '0.00'],
    ['expense', 'amount', 12],
    ['expense', 'currency', 'XYZ'],
  ])('%s.%s refuses %j by name', (kind, name, value) => {
    expect(parseFields(kind, { [name]: value })).toEqual({
      ok: false,
      errors: { [name]: expect.any(String) },
    });
  });

  test('count an emoji as one character', () => {
    expect(parseFields('task', { title: '🧳'.repeat(200) }).ok).toBe(true);
  });
});

describe('a new record', () => {
  const trip = { name: 'Kyoto', startDate: '2027-04-01', currency: 'EUR' };
  const expense = { amount: '10', date: '2027-04-01' };

  test('gets its defaults and its owner', () => {
    expect(newRecord('task', { title: 'Call' }, context)).toMatchObject({
      done: false,
      dueDate: null,
      deleted: false,
      ownerId: userId,
    });
  });

  test('may be a trip of 60 days, but not of 61 or with reversed dates', () => {
    expect(errorsOf('trip', { ...trip, endDate: '2027-05-30' })).toBeNull();
    expect(errorsOf('trip', { ...trip, endDate: '2027-05-31' }).endDate).toMatch(/60 days/);
    expect(errorsOf('trip', { ...trip, endDate: '2027-03-31' }).endDate).toMatch(
      /before it starts/
    );
  });

  test('gets the rate 1 only in the home currency', () => {
    expect(errorsOf('expense', { ...expense, currency: 'EUR' })).toBeNull();
    expect(errorsOf('expense', { ...expense, currency: 'JPY' })).toEqual({
      rateToHome: 'This is required.',
    });
  });

  test('has no share with more decimals than its currency', () => {
    const shares = ['9.995', '0.005'].map((amount) => ({ travellerId: derivedId(amount), amount }));
    const split = { mode: 'amounts', shares };
    expect(errorsOf('expense', { ...expense, currency: 'EUR', split })).toEqual({
      split: 'Amounts in Euro have at most 2 decimals.',
    });
  });

  test('has no more decimals than its currency', () => {
    expect(
      errorsOf('expense', { ...expense, amount: '10.5', currency: 'JPY', rateToHome: '0.006' })
    ).toEqual({
      amount: 'Amounts in Japanese Yen have no decimals.',
    });
  });
});

test('a routine has one instance id a date', () => {
  expect(routineInstanceId(userId, '2027-01-07')).toBe(routineInstanceId(userId, '2027-01-07'));
  expect(routineInstanceId(userId, '2027-01-07')).not.toBe(routineInstanceId(userId, '2027-01-08'));
});

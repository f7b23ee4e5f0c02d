import fc from 'fast-check';
import { decimalSchema } from '../records';
import { decimalMarkOf, formatMoney, readAmount, readRate, typedAmount, typedRate } from '.';
import { fromUnits } from './units';

const outcome = (reading) => (reading.ok ? reading.value : reading.message);
const MARKS = ['.', ','] as const;

describe.each(MARKS)('where the locale writes decimals with "%s"', (mark) => {
  test.each([
    ['23,70', 'EUR', '23.70'],
    ['23.70', 'EUR', '23.70'],
    ['1.204,50', 'EUR', '1204.50'],
    ['1,204.50', 'EUR', '1204.50'],
    ['1,500', 'JPY', '1500'],
    ['1.500', 'JPY', '1500'],
    ['1500.00', 'JPY', '1500'],
    [' 1 204,5 ', 'EUR', '1204.50'],
    ['1\u202f204,50\u00a0€', 'EUR', '1204.50'],
    ["CHF 1'204.50", 'CHF', '1204.50'],
    ['Fr. 1’204.–', 'CHF', '1204.00'],
    ['12,-', 'EUR', '12.00'],
    ['12 euros', 'EUR', '12.00'],
    ['us$5', 'USD', '5.00'],
    ['$.50', 'USD', '0.50'],
    [',5', 'EUR', '0.50'],
    ['12.', 'EUR', '12.00'],
    ['007', 'EUR', '7.00'],
    ['1.234.567', 'IDR', '1234567.00'],
    ['₹12,34,567.89', 'INR', '1234567.89'],
    ['Rs.500/-', 'INR', '500.00'],
    ['١٬٢٠٤٫٥٠', 'EGP', '1204.50'],
    ['۱۲۵', 'EUR', '125.00'],
    ['१२३.४५', 'INR', '123.45'],
    ['๑๕๐', 'THB', '150.00'],
    ['１，５００円', 'JPY', '1500'],
    ['0,500', 'KWD', '0.500'],
  ])('%s in %s is %s', (text, currency, expected) => {
    expect(readAmount(text, currency, mark)).toEqual({ ok: true, value: expected });
  });

  test.each([
    ['', 'EUR', 'Enter an amount.'],
    ['0,00', 'EUR', 'Enter more than zero.'],
    ['-5', 'EUR', 'Enter more than zero.'],
    ['10.5', 'JPY', 'Amounts in Japanese Yen have no decimals.'],
    ['1.2345', 'EUR', 'Amounts in Euro have at most 2 decimals.'],
    ['$12', 'EUR', '“$” is not the Euro. Change the currency, or leave it out.'],
    ['1000000000000', 'EUR', 'This number is too large.'],
  ])('"%s" in %s is refused: %s', (text, currency, message) => {
    expect(readAmount(text, currency, mark)).toEqual({ ok: false, message });
  });

  test.each(['lunch', '12k', '1e3', '1.2.3', '12 50', '1,20,4', '5+5', '½', '.', '9'.repeat(9999)])(
    'text that is no number is not guessed at (%#)',
    (text) => {
      expect(outcome(readAmount(text, 'EUR', mark))).toBe(`Enter a number, such as 12${mark}50.`);
    }
  );

  test.each([
    ['0,0061', '0.0061'],
    ['0.006', '0.006'],
    ['2.950 ', mark === '.' ? '2.95' : '2950'],
    ['17 250,5', '17250.5'],
    ['1/160', '0.00625'],
    ['1/163', '0.00613496932515337'],
    ['', 'Enter the exchange rate.'],
    ['1/', 'Enter the exchange rate.'],
    ['1/0', 'Enter more than zero.'],
    ['abc', `Enter a number, such as 1${mark}25.`],
    [`0.${'1'.repeat(21)}`, 'Use at most 20 decimals.'],
  ])('the rate "%s" gives %s', (text, expected) => {
    expect(outcome(readRate(text, mark))).toBe(expected);
  });

  test.each(['1.085', '0.0061', '1/163.25', '1/27450'])('the rate %s is shown as typed', (rate) => {
    const text = rate.replace('.', mark);
    expect(typedRate(outcome(readRate(text, mark)), mark)).toBe(text);
  });
});

test('the locale decides what could be read either way', () => {
  const read = (text, currency, locale) =>
    outcome(readAmount(text, currency, decimalMarkOf(locale)));
  expect(read('1,500', 'KWD', 'en-US')).toBe('1500.000');
  expect(read('1,500', 'KWD', 'de-DE')).toBe('1.500');
  expect(read('١٫٥٠٠', 'KWD', 'ar-KW')).toBe('1.500');
  expect(read('1.204', 'EUR', 'de-DE')).toBe('1204.00');
  expect(read('1.204', 'EUR', 'en-US')).toBe('Amounts in Euro have at most 2 decimals.');
});

test('zero is an amount only where it is allowed', () => {
  expect(outcome(readAmount('0', 'EUR', '.', { allowZero: true }))).toBe('0.00');
});

test('an amount that the app shows or offers for editing reads back unchanged', () => {
  const locales = ['en-US', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'ja-JP', 'ar-EG', 'bn-BD', 'sv-SE'];
  fc.assert(
    fc.property(
      fc.bigInt({ min: 1n, max: 10n ** 12n - 1n }),
      fc.constantFrom(['EUR', 2], ['JPY', 0], ['KWD', 3], ['INR', 2]),
      fc.constantFrom(...locales),
      (units, [currency, decimals], locale) => {
        const amount = fromUnits(units, decimals);
        const mark = decimalMarkOf(locale);
        const read = (text) => outcome(readAmount(text, currency, mark));
        expect(read(formatMoney(amount, currency, locale))).toBe(amount);
        expect(read(typedAmount(amount, currency, mark))).toBe(amount);
      }
    ),
    { seed: 1, numRuns: 500 }
  );
});

test('whatever is typed gives a message or a decimal that can be stored', () => {
  const typed = fc.string({ unit: fc.constantFrom(..."0011259.,' -/€٥"), maxLength: 30 });
  fc.assert(
    fc.property(typed, fc.constantFrom(...MARKS), (text, mark) => {
      for (const reading of [readAmount(text, 'EUR', mark), readRate(text, mark)]) {
        expect(!reading.ok || decimalSchema.safeParse(reading.value).success).toBe(true);
      }
    }),
    { seed: 1, numRuns: 1000 }
  );
});

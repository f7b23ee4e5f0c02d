import fc from 'fast-check';
import { formatCsv } from '@/features/export/model/csv';
import { buildExpenseTable } from '@/features/export/model/expenseTable';
import { createOfflineTrip } from './support';

const US = { languageTag: 'en-US', regionCode: 'US' };
const GERMANY = { languageTag: 'de-DE', regionCode: 'DE' };
const SWITZERLAND = { languageTag: 'de-CH', regionCode: 'CH' };

describe('formatCsv', () => {
  test.each([
    [US, 'Zürich,1204.50,'],
    [GERMANY, 'Zürich;1204,50;'],
    [SWITZERLAND, 'Zürich;1204.50;'],
  ])('uses the delimiter and decimal mark of %j', (locale, expected) => {
    const csv = formatCsv([['Zürich', { decimal: '1204.50' }, null]], locale);
    expect(csv).toBe(`\ufeff${expected}\r\n`);
  });

  test('quotes delimiters, quotes and line breaks', () => {
    expect(formatCsv([['a, "b"\nc']], US)).toBe('\ufeff"a, ""b""\nc"\r\n');
  });

  test.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1', '＝1'])(
    'prefixes %j with an apostrophe',
    (text) => {
      expect(formatCsv([[text]], US)).toBe(`\ufeff'${text}\r\n`);
    }
  );

  test('no cell starts a formula, whichever delimiter the reader splits on', () => {
    const text = fc.string({ unit: fc.constantFrom(...'=+-@",;\t\r\n a1') });
    const property = fc.property(fc.array(text), fc.constantFrom(US, GERMANY), (row, locale) => {
      const cells = formatCsv([row], locale)
        .slice(1)
        .split(/[,;\t\r\n]/);
      expect(cells.filter((cell) => /^"*[=+\-@]/.test(cell))).toEqual([]);
    });
    fc.assert(property, { seed: 7, numRuns: 500 });
  });
});

describe('buildExpenseTable', () => {
  const getLines = (records) => formatCsv(buildExpenseTable(records), US).trim().split('\r\n');

  test('gives each expense its rate and its unrounded home amount', async () => {
    const { addExpense, getRecords } = await createOfflineTrip();
    addExpense({
      amount: '12.345',
      currency: 'KWD',
      rateToHome: '2.95',
      category: 'food',
      note: 'Tea',
    });
    expect(getLines(getRecords())).toEqual([
      'Date,Category,Note,Amount,Currency,Rate to EUR,Amount in EUR,Paid by',
      '2027-04-15,Food,Tea,12.345,KWD,2.95,36.41775,Mia Ode',
    ]);
  });

  test('leaves the home amount empty if the rate is for another home currency', async () => {
    const { addExpense, getRecords } = await createOfflineTrip();
    addExpense({ amount: '500', currency: 'JPY', rateToHome: '0.007', rateHomeCurrency: 'USD' });
    expect(getLines(getRecords())[1]).toBe('2027-04-15,Other,,500,JPY,Needs a rate,,Mia Ode');
  });

  test('adds a share column per traveller when an expense is split', async () => {
    const { userId, addRecord, addExpense, getRecords } = await createOfflineTrip();
    const shares = [
      { travellerId: userId, amount: '7' },
      { travellerId: addRecord('traveller', { name: 'Jo' }), amount: '3' },
    ];
    addExpense({ split: { mode: 'amounts', shares } });
    const [header, row] = getLines(getRecords());
    expect(header).toMatch(/,Share of Jo,Share of Mia Ode$/);
    expect(row).toMatch(/,3,7$/);
  });
});

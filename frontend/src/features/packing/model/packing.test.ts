import { checklistRows } from './checklist';
import { describeClimate } from './climate';
import { copiesFor } from './copying';
import { itemFormSchema, NEW_CATEGORY } from './itemForm';

const item = (name, category, more = {}) => ({
  id: name,
  name,
  category,
  qty: 1,
  order: 0,
  packed: false,
  ...more,
});
const list = [
  item('Pen', 'Other'),
  item('Mask', 'diving'),
  item('Socks', 'clothes', { packed: true, order: 2 }),
  item('T-shirts', 'Clothes', { order: 1 }),
  item('Fins', 'Diving'),
  item('Passport', 'Essentials', { packed: true }),
];

function outline(options) {
  return checklistRows(list, options)
    .map((row) => {
      if (row.type === 'category')
        return `${row.category} ${row.progress.packed}/${row.progress.total}:`;
      return row.type === 'item' ? row.item.name : '+';
    })
    .join(' ');
}

test('the usual categories come first and Other last, however each is spelled', () => {
  expect(outline({ hidePacked: false, canAdd: true })).toBe(
    'Essentials 1/1: Passport + Clothes 1/2: T-shirts Socks + Diving 0/2: Fins Mask + Other 0/1: Pen +'
  );
});

test('hiding what is packed keeps it in the counts', () => {
  expect(outline({ hidePacked: true, canAdd: false })).toBe(
    'Clothes 1/2: T-shirts Diving 0/2: Fins Mask Other 0/1: Pen'
  );
});

test('a copied list comes unticked, after what is there and without duplicates', () => {
  const earlier = [
    item('t shirt', 'Clothes'),
    item('Hat', 'Gear', { qty: 2, packed: true, reason: 'Sun' }),
  ];
  const [hat, ...rest] = copiesFor(list, earlier);
  expect([hat, rest]).toEqual([{ name: 'Hat', category: 'Gear', qty: 2, order: hat.order }, []]);
  expect(hat.order).toBeGreaterThan(2);
});

test.each([
  [{ name: ' ' }, undefined, 'Enter a name.'],
  [{ name: 'tshirt' }, undefined, '“T-shirts” is already on the list, under Clothes.'],
  [{ name: 'tshirt' }, list[3], undefined],
  [{ category: NEW_CATEGORY }, undefined, 'Enter a category.'],
])('the form answers %j', (typed, edited, message) => {
  const values = { name: 'Hat', qty: 1, category: 'Gear', newCategory: '', ...typed };
  expect(itemFormSchema(list, edited).safeParse(values).error?.issues[0].message).toBe(message);
});

test.each([
  [{}, 'DE', 'Kyoto in April is usually 9–20 °C, with some rain.'],
  [{ monthlyRainMm: 5 }, 'US', 'Kyoto in April is usually 48–68 °F and mostly dry.'],
  [
    { month: 12, lowC: -12, highC: -0.2 },
    null,
    'Kyoto in December is usually −12 to 0 °C, with snow.',
  ],
])('the climate %j reads well in %s', (changes, region, expected) => {
  const climate = {
    placeName: 'Kyoto',
    month: 4,
    lowC: 9,
    highC: 20,
    monthlyRainMm: 110,
    ...changes,
  };
  expect(describeClimate(climate, region).sentence.replace(/\s/g, ' ')).toBe(expected);
});

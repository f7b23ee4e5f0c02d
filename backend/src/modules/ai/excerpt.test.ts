import { excerptOf } from './excerpt';

test.each([
  [' Short\nand sweet ', 'Short and sweet'],
  ['It rained. Then the sun came out.', 'It rained.'],
  ['One long sentence that never seems to end', 'One long sentence…'],
  ['雨が降った。そのあと太陽が出てきて、とても暑くなりました。', '雨が降った。'],
  ['👨‍👩‍👧'.repeat(3), `${'👨‍👩‍👧'.repeat(2)}…`],
])('%j is cut to %j', (text, excerpt) => {
  expect(excerptOf(text, 20)).toBe(excerpt);
});

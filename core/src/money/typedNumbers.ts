export type DecimalMark = '.' | ',';

const DIGIT = /\p{Nd}/u;
const FOREIGN_DIGITS = /(?![0-9])\p{Nd}/gu;
/** 1 234 567, or as India writes it, 12 34 567. */
const WHOLE_NUMBER = /^(\d*|[1-9]\d{0,2}( \d{3})+|[1-9]\d?( \d\d)+ \d{3})$/;

/** Rewrites every script's digits and marks in ASCII, with a space for marks that only ever group. */
export function toPlainDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(FOREIGN_DIGITS, valueOfDigit)
    .replace(/[٫。]/g, '.')
    .replace(/[،、]/g, ',')
    .replace(/[−–—]/g, '-')
    .replace(/[\s'’‘ʼ`٬]+/g, ' ')
    .trim();
}

export function decimalMarkOf(locale: string): DecimalMark {
  return toPlainDigits(new Intl.NumberFormat(locale).format(0.5)).includes(',') ? ',' : '.';
}

export function otherMark(mark: DecimalMark): DecimalMark {
  return mark === '.' ? ',' : '.';
}

/** The decimal that `digits` spell when `mark` starts the fraction, or null if they then spell none. */
export function readWithMark(digits: string, mark: DecimalMark): string | null {
  const [whole = '', fraction = '', ...rest] = digits.replaceAll(otherMark(mark), ' ').split(mark);
  if (rest.length > 0 || !WHOLE_NUMBER.test(whole) || /\D/.test(fraction)) return null;
  const ungrouped = whole.replaceAll(' ', '').replace(/^0+/, '') || '0';
  return fraction ? `${ungrouped}.${fraction}` : ungrouped;
}

// Unicode lays each script's digits out in a row, from zero to nine.
function valueOfDigit(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
  return String((code - zero) % 10);
}

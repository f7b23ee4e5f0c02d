import Big from 'big.js';
import { CURRENCIES, decimalsOf } from '../currencies';
import { checkDecimals } from '../records';
import { isLabelOf, isLabelOfAnyCurrency } from './currencyLabels';
import { inverseOf } from './rates';
import { roundMoney } from './totals';
import { otherMark, readWithMark, toPlainDigits, type DecimalMark } from './typedNumbers';

/** An exact decimal, or a message for the user that says why the text is none. */
export type Reading = { ok: true; value: string } | { ok: false; message: string };

/** Starts a rate that is given the other way round: 163 yen to the euro is `1/163`. */
export const INVERSE_PREFIX = '1/';

const MAX_TYPED_LENGTH = 64;
const MAX_WHOLE_DIGITS = 12;
const MAX_RATE_DECIMALS = 20;
const MAX_INVERSE_DIGITS = 8;
const NOT_POSITIVE = 'Enter more than zero.';
/** A label, the number, the dash of a round price such as "12.-", and a label. */
const LABELLED_NUMBER =
  /^(\D*[^\d\s.,\p{Sc}]\.|\D*?) ?([.,]?\d(?:[\d., ]*\d)?)(?:[.,/]-|[.,])? ?(\D*)$/u;

/**
 * Reads an amount above zero as people type or paste it. Where either mark could start the
 * fraction, as in `1,500`, the locale's `decimalMark` decides, unless the currency has no fraction.
 */
export function readAmount(
  text: string,
  currency: string,
  decimalMark: DecimalMark,
  { allowZero = false } = {}
): Reading {
  if (text.trim() === '') return refuse('Enter an amount.');
  const [, before = '', digits = '', after = ''] = LABELLED_NUMBER.exec(plainText(text)) ?? [];
  if (before.includes('-')) return refuse(NOT_POSITIVE);
  const strayLabel = [before, after].find((label) => label && !isLabelOf(label, currency));
  if (strayLabel && isLabelOfAnyCurrency(strayLabel)) {
    const name = CURRENCIES.get(currency)?.name ?? currency;
    return refuse(`“${strayLabel}” is not the ${name}. Change the currency, or leave it out.`);
  }

  const candidates = strayLabel ? [] : readingsOf(digits, decimalMark);
  const hasFraction = decimalsOf(currency) > 0;
  const whole = !hasFraction && candidates.find((each) => !each.includes('.'));
  const example = hasFraction ? typedAmount('12.5', currency, decimalMark) : '1500';
  const reading = checked(whole || candidates[0], example);
  if (!reading.ok) return reading;
  if (!allowZero && new Big(reading.value).eq(0)) return refuse(NOT_POSITIVE);
  const tooFine = checkDecimals('amount', reading.value, currency)?.amount;
  return tooFine ? refuse(tooFine) : { ok: true, value: roundMoney(reading.value, currency) };
}

export function readRate(text: string, decimalMark: DecimalMark): Reading {
  const isInverse = text.startsWith(INVERSE_PREFIX);
  const digits = isInverse ? text.slice(INVERSE_PREFIX.length) : text;
  if (digits.trim() === '') return refuse('Enter the exchange rate.');

  const reading = checked(readingsOf(plainText(digits), decimalMark)[0], `1${decimalMark}25`);
  if (!reading.ok) return reading;
  const rate = new Big(reading.value);
  if (rate.eq(0)) return refuse(NOT_POSITIVE);
  if (!rate.round(MAX_RATE_DECIMALS).eq(rate)) {
    return refuse(`Use at most ${MAX_RATE_DECIMALS} decimals.`);
  }
  return { ok: true, value: isInverse ? inverseOf(rate) : rate.toFixed() };
}

/** A stored amount as a field's text, which `readAmount` reads back unchanged. */
export function typedAmount(amount: string, currency: string, decimalMark: DecimalMark): string {
  const value = new Big(amount);
  const digits = value.mod(1).eq(0) ? value.toFixed() : roundMoney(value, currency);
  return digits.replace('.', decimalMark);
}

/** A stored rate as a field's text, the way round that it was typed. */
export function typedRate(rate: string, decimalMark: DecimalMark): string {
  const direct = new Big(rate).toFixed();
  const inverse = new Big(1).div(rate).prec(MAX_INVERSE_DIGITS);
  const wasInverted = new Big(rate).c.length > MAX_INVERSE_DIGITS && inverseOf(inverse) === direct;
  return (wasInverted ? INVERSE_PREFIX + inverse.toFixed() : direct).replace('.', decimalMark);
}

function plainText(text: string): string {
  return text.length > MAX_TYPED_LENGTH ? '' : toPlainDigits(text);
}

/** What the digits could mean, with the locale's reading first. */
function readingsOf(digits: string, decimalMark: DecimalMark): string[] {
  if (!/\d/.test(digits)) return [];
  return [decimalMark, otherMark(decimalMark)].flatMap((mark) => readWithMark(digits, mark) ?? []);
}

function checked(value: string | undefined, example: string): Reading {
  if (value === undefined) return refuse(`Enter a number, such as ${example}.`);
  if (new Big(value).e >= MAX_WHOLE_DIGITS) return refuse('This number is too large.');
  return { ok: true, value };
}

function refuse(message: string): Reading {
  return { ok: false, message };
}

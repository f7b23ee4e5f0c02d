import { decimalsOf } from '@dayfarer/core/currencies';
import { formatRate } from '@/shared/format/money';
import { readTypedRate } from './typedMoney';

/** A currency without decimals has a small unit, so a rate above this is probably inverted. */
const MAX_PLAUSIBLE_RATE = 10;

/** `text` is the typed value of one unit of `from` in `to`. */
export function formatRateHint(text: string, from: string, to: string): string {
  const rate = readTypedRate(text);
  if (!rate.ok) return `What is 1 ${from} worth in ${to}?`;
  const hint = formatRate(rate.value, from, to);
  const isProbablyInverted =
    decimalsOf(from) === 0 && decimalsOf(to) > 0 && Number(rate.value) > MAX_PLAUSIBLE_RATE;
  return isProbablyInverted
    ? `${hint}. For ${formatRate(rate.value, to, from)}, tap the arrows.`
    : hint;
}

import { currencies } from 'countries-list/currencies';
import { CURRENCIES } from '../currencies';
import { foldText } from '../text';

const DETAILS = new Map(Object.entries(currencies));
const UNLISTED_LABELS: Record<string, string[]> = {
  CHF: ['Fr'],
  CNY: ['元', 'RMB'],
  INR: ['Rs'],
  JPY: ['円'],
  KRW: ['원'],
  KWD: ['KD'],
};

/** Whether `label`, typed beside a number, is a way to write `currency`: "$", "US$", "dollars". */
export function isLabelOf(label: string, currency: string): boolean {
  const details = DETAILS.get(currency);
  if (!details) return false;
  const { name, native, symbol, symbolNative } = details;
  const unit = name.split(' ').at(-1) ?? name;
  const symbols = [0, 1, 2, 3].map((letters) => currency.slice(0, letters) + symbol);
  return [currency, name, native, unit, `${unit}s`, symbolNative, ...symbols]
    .concat(UNLISTED_LABELS[currency] ?? [])
    .some((known) => plainLabel(known) === plainLabel(label));
}

export function isLabelOfAnyCurrency(label: string): boolean {
  return /\p{Sc}/u.test(label) || CURRENCIES.has(label.toUpperCase());
}

function plainLabel(label: string): string {
  return foldText(label).replace(/[\s.]/g, '');
}

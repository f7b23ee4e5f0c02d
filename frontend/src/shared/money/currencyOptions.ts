import { CURRENCIES } from '@dayfarer/core/currencies';
import { countryNamesByCurrency } from '@dayfarer/core/money';
import { compareText } from '@dayfarer/core/text';
import type { Plans } from '@/shared/sync';
import type { Option } from '@/shared/ui/option';

const RECENT_TRIPS = 3;
const COMMON_CODES = ['USD', 'EUR', 'GBP', 'JPY', 'CAD', 'AUD', 'CHF'];
let optionsByCode: Map<string, Option<string>> | undefined;

/** Every currency: those in `first` in that order, then `COMMON_CODES`, then the rest by name. */
export function currencyOptions(first: readonly string[]): Option<string>[] {
  const options = (optionsByCode ??= buildOptions());
  const leadingOptions = [...first, ...COMMON_CODES].flatMap((code) => options.get(code) ?? []);
  return [...new Set([...leadingOptions, ...options.values()])];
}

/** Those of a trip's destinations, its own, and those spent on it. */
export function currenciesOfTrip(plans: Plans, tripId: string): string[] {
  const trip = plans.find('trip', { id: tripId });
  const codes = [
    ...plans.inTrip('destination', tripId).map(({ currency }) => currency),
    trip?.homeCurrency,
    trip?.currency,
    ...plans.inTrip('expense', tripId).map(({ currency }) => currency),
  ];
  return [...new Set(codes)].filter((code) => typeof code === 'string');
}

export function recentCurrencies(plans: Plans): string[] {
  return [...plans.trips()]
    .sort((a, b) => compareText(b.startDate, a.startDate))
    .slice(0, RECENT_TRIPS)
    .flatMap((trip) => currenciesOfTrip(plans, trip.id));
}

function buildOptions(): Map<string, Option<string>> {
  const countryNames = countryNamesByCurrency();
  const byName = [...CURRENCIES.values()].sort((a, b) => compareText(a.name, b.name));
  return new Map(
    byName.map(({ code, name }) => [
      code,
      { value: code, label: name, detail: code, keywords: countryNames.get(code) },
    ])
  );
}

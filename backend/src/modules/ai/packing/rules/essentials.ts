import { listOf } from '../../words';
import type { Conditions } from '../conditions';
import { essential, health, toiletry, type Suggestion, type Suggestions } from '../suggestion';

const MAX_NAMES = 3;

export function papersAndMoney(conditions: Conditions): Suggestions {
  const { abroad, homeCountry, homeCurrency, days } = conditions;
  const currencies = new Set(abroad.flatMap(({ currency }) => currency ?? []));
  currencies.delete(homeCurrency);
  const isAbroad = homeCountry !== undefined && abroad.length > 0;
  return [
    identity(conditions),
    essential('Wallet and cards'),
    currencies.size > 0 &&
      essential('Local cash', { reason: `You will pay in ${listOf([...currencies], MAX_NAMES)}` }),
    isAbroad && essential('Travel insurance details'),
    days > 1 && essential('Tickets and bookings'),
    essential('House keys'),
  ];
}

export function suggestToiletries({ days, style }: Conditions): Suggestions {
  if (days === 1) return [health('Medication', { reason: 'Any that you take' })];
  const isRugged = style === 'outdoors' || style === 'backpacking' || style === 'family';
  return [
    toiletry('Toothbrush'),
    toiletry('Toothpaste'),
    toiletry('Deodorant'),
    toiletry('Hairbrush'),
    days > 3 && toiletry('Shampoo'),
    days > 3 && toiletry('Razor'),
    days > 10 && toiletry('Nail clippers'),
    health('Medication', { reason: `Any that you take, for ${days} days and a few spare` }),
    health('Painkillers'),
    health(isRugged ? 'First-aid kit' : 'Plasters'),
  ];
}

function identity({ staysHome, abroad, homeCountry }: Conditions): Suggestion {
  if (staysHome) return essential('Photo ID');
  if (homeCountry === undefined || abroad.length === 0) {
    return essential('Passport', { reason: 'If you are crossing a border' });
  }
  const countries = listOf(
    abroad.map(({ country }) => country),
    MAX_NAMES
  );
  return essential('Passport', {
    reason: `${countries}: check the entry rules and its expiry date`,
  });
}

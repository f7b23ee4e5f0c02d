import { plugTypesOf } from '../../../countries';
import type { KnownPlace } from '../../../places';
import { listOf } from '../../words';
import type { Conditions } from '../conditions';
import { electronics, type Suggestion, type Suggestions } from '../suggestion';

/** Of a country's types, the one that adapters for it are sold as: its national socket first. */
const SOLD_AS = [...'GJKHNIAFECLMDB'];
/** Where the sockets in hotels differ from what that order would pick. */
const USUAL_SOCKET: Record<string, string> = {
  IN: 'D',
  NP: 'D',
  IT: 'L',
  CL: 'L',
  VN: 'C',
  ZA: 'M',
  NA: 'M',
};
const MAX_NAMES = 3;

export function devices(conditions: Conditions): Suggestions {
  const isOvernight = conditions.days > 1;
  return [
    isOvernight && adapter(conditions),
    isOvernight && electronics('Phone charger'),
    electronics(
      'Power bank',
      conditions.activities.fly && { reason: 'Keep it in your hand luggage' }
    ),
    electronics('Headphones'),
  ];
}

function adapter({ abroad, homeCountry }: Conditions): Suggestion | undefined {
  const ownPlugs = homeCountry === undefined ? [] : plugTypesOf(homeCountry);
  const foreign = abroad.filter((place) => ownPlugs.length === 0 || !takesAll(place, ownPlugs));

  if (foreign.length === 0) return undefined;

  const adapterTypes = [...new Set(foreign.flatMap(adapterTypeFor).map(interchangeable))];
  const name =
    adapterTypes.length === 1 ? `Type ${adapterTypes[0]} plug adapter` : 'Universal plug adapter';
  const sockets = [
    ...new Set(foreign.flatMap(({ countryCode }) => plugTypesOf(countryCode))),
  ].sort();
  const countries = listOf(
    foreign.map(({ country }) => country),
    MAX_NAMES
  );
  return electronics(name, {
    reason: `${countries}: type ${listOf(sockets, sockets.length)} sockets`,
  });
}

function takesAll({ countryCode }: KnownPlace, plugs: string[]): boolean {
  const sockets = plugTypesOf(countryCode).map(interchangeable);
  return plugs.every((plug) => sockets.includes(interchangeable(plug)));
}

/** Today's earthed European plug is made to fit both the French and the German socket. */
function interchangeable(type: string): string {
  return type === 'E' || type === 'F' ? 'E/F' : type;
}

function adapterTypeFor({ countryCode }: KnownPlace): string | [] {
  const sockets = plugTypesOf(countryCode);
  return USUAL_SOCKET[countryCode] ?? SOLD_AS.find((type) => sockets.includes(type)) ?? [];
}

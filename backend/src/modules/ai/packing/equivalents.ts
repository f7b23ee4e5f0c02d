import { packingKey } from '@dayfarer/core/packing';

/** For a suggestion, the other names that people give it and the things that do its job. */
const EQUIVALENTS: Record<string, string[]> = {
  'Photo ID': ['ID', 'ID card', 'Passport', 'Driving licence'],
  'Wallet and cards': ['Wallet', 'Purse', 'Credit card'],
  'Local cash': ['Cash'],
  'Travel insurance details': ['Travel insurance', 'Insurance'],
  'Tickets and bookings': ['Tickets'],
  'House keys': ['Keys'],
  'Driving licence': ['Driver’s license', 'Drivers license'],
  Trousers: ['Jeans', 'Pants'],
  Sleepwear: ['Pyjamas', 'Pajamas', 'PJs'],
  Sweater: ['Jumper', 'Fleece', 'Hoodie'],
  Swimwear: ['Swimsuit', 'Bathing suit', 'Bikini', 'Swim trunks', 'Swimming trunks'],
  'Walking shoes': ['Sneakers', 'Trainers', 'Comfortable shoes'],
  'Hiking shoes': ['Hiking boots', 'Walking boots'],
  'Warm coat': ['Coat', 'Winter coat', 'Down jacket', 'Parka', 'Ski jacket'],
  'Warm hat': ['Beanie'],
  Gloves: ['Ski gloves'],
  Scarf: ['Neck warmer'],
  'Light jacket': ['Jacket', 'Light rain jacket', 'Ski jacket'],
  'Light rain jacket': ['Rain jacket', 'Raincoat'],
  'Rain jacket': ['Light rain jacket', 'Raincoat'],
  'Compact umbrella': ['Umbrella'],
  Sunscreen: ['Sun cream', 'Sunblock', 'Sun lotion'],
  Hairbrush: ['Comb'],
  Medication: ['Medicine', 'Meds'],
  Plasters: ['Band-aids', 'First-aid kit'],
  'Insect repellent': ['Bug spray', 'Mosquito repellent', 'Mosquito spray'],
  'Phone charger': ['Charger'],
  Headphones: ['Earbuds', 'Earphones', 'AirPods'],
  'Day bag': ['Daypack'],
  'Head torch': ['Headlamp', 'Torch', 'Flashlight'],
};
const ANY_ADAPTER = [
  'Adapter',
  'Adaptor',
  'Plug adapter',
  'Power adapter',
  'Travel adapter',
  'Universal adapter',
  'Universal plug adapter',
];

/** Leaves out each suggestion whose job something in `list`, or another suggestion, already does. */
export function withoutCovered<Item extends { name: string }>(
  suggestions: Item[],
  list: readonly { name: string }[]
): Item[] {
  const keys = new Set([...list, ...suggestions].map(({ name }) => packingKey(name)));
  return suggestions.filter(({ name }) => {
    const equivalents = name.endsWith('plug adapter') ? ANY_ADAPTER : (EQUIVALENTS[name] ?? []);
    return !equivalents.some((other) => other !== name && keys.has(packingKey(other)));
  });
}

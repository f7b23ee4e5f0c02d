import type { TripStyle } from '@dayfarer/core/api';
import type { Conditions } from '../conditions';
import { clothing, forKids, gear, health, toiletry, type Suggestions } from '../suggestion';
import { hikingKit, skiKit, workKit } from './kits';

const KIT_BY_STYLE: Record<TripStyle, (conditions: Conditions) => Suggestions> = {
  city: (conditions) => [...walkingShoes(conditions), gear('Day bag'), gear('Water bottle')],
  beach: ({ days }) => [
    clothing('Swimwear', days > 3 ? { qty: 2, reason: 'One to wear while the other dries' } : {}),
    clothing('Sandals'),
    clothing('Sun hat'),
    days > 1 && clothing('Walking shoes'),
    toiletry('Sunscreen'),
    toiletry('After-sun lotion'),
    gear('Sunglasses'),
    gear('Beach towel'),
    gear('Beach bag'),
    gear('Water bottle'),
    gear('Book'),
  ],
  outdoors: ({ outlook }) => [
    ...hikingKit(),
    gear('Head torch'),
    gear('Offline map', { reason: 'Trails often have no signal' }),
    outlook.sunny && health('Insect repellent'),
  ],
  business: () => [...workKit(), clothing('Smart shoes'), gear('Notebook and pen')],
  backpacking: (conditions) => [
    ...walkingShoes(conditions),
    clothing('Flip-flops', { reason: 'For shared showers' }),
    gear('Backpack with rain cover'),
    gear('Day bag'),
    gear('Quick-dry towel'),
    gear('Padlock', { reason: 'For hostel lockers' }),
    gear('Earplugs'),
    gear('Water bottle'),
  ],
  family: (conditions) => [
    ...walkingShoes(conditions),
    conditions.outlook.hot && clothing('Swimwear'),
    conditions.outlook.hot && clothing('Sandals'),
    gear('Day bag'),
    gear('Water bottle'),
    conditions.hasBeachDays && gear('Beach towel'),
    ...childrensThings(conditions),
  ],
  snow: () => skiKit(),
};

export function forStyle(conditions: Conditions): Suggestions {
  return KIT_BY_STYLE[conditions.style](conditions);
}

/** In a frost, winter boots take their place. */
function walkingShoes({ outlook }: Conditions): Suggestions {
  return outlook.freezing && !outlook.sunny ? [] : [clothing('Walking shoes')];
}

function childrensThings({ days, outlook, abroad, hasBeachDays }: Conditions): Suggestions {
  return [
    abroad.length > 0 && forKids('Children’s passports'),
    forKids('Children’s clothes', { reason: 'With a spare set in the day bag' }),
    outlook.hot && forKids('Children’s swimwear and sun hats'),
    outlook.hot && forKids('Children’s sunscreen'),
    hasBeachDays && forKids('Beach toys'),
    outlook.cold && forKids('Children’s coats, hats and gloves'),
    outlook.wet && forKids('Children’s raincoats'),
    days > 1 && forKids('Children’s medicine and thermometer'),
    days > 1 && forKids('Bedtime toy'),
    forKids('Games and books', { reason: 'For the journey' }),
    forKids('Snacks'),
    forKids('Wet wipes'),
  ];
}

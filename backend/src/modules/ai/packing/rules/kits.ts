import { clothing, electronics, gear, toiletry, type Suggestions } from '../suggestion';

/** Given when a planned item, and not the trip's style, calls for the kit. */
interface Why {
  reason: string;
}

export function hikingKit(why?: Why): Suggestions {
  return [clothing('Hiking shoes', why), gear('Day bag'), gear('Water bottle')];
}

export function workKit(why?: Why): Suggestions {
  return [
    clothing('Suit or blazer', why),
    electronics('Laptop', why),
    electronics('Laptop charger'),
  ];
}

export function skiKit(why?: Why): Suggestions {
  return [
    clothing('Ski jacket', why),
    clothing('Ski trousers'),
    clothing('Thermal base layers', { qty: 2 }),
    clothing('Ski socks', { qty: 2 }),
    clothing('Ski gloves'),
    clothing('Neck warmer'),
    clothing('Winter boots'),
    gear('Ski goggles'),
    gear('Helmet', { reason: 'Or hire one with the skis' }),
    toiletry('Sunscreen', { reason: 'Snow reflects the sun' }),
    toiletry('Lip balm'),
  ];
}

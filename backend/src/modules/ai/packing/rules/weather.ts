import type { Conditions } from '../conditions';
import { clothing, gear, health, toiletry, type Suggestions } from '../suggestion';

export function againstCold({ outlook, monthlyWeather, days, style }: Conditions): Suggestions {
  const { mildNights, coolNights, chilly, cold, freezing, wet } = outlook;
  if (monthlyWeather.length === 0) return [clothing('Sweater'), clothing('Light jacket')];
  return [
    coolNights && clothing('Sweater', { qty: cold && days > 3 ? 2 : 1, ...(!cold && coolNights) }),
    !coolNights && clothing('Light layer', mildNights ?? { reason: 'For air conditioning' }),
    !cold && !wet && chilly && clothing('Light jacket', chilly),
    cold && clothing('Warm coat', cold),
    cold && clothing('Warm hat'),
    cold && clothing('Gloves'),
    cold && clothing('Scarf'),
    freezing && clothing('Thermal base layers', { qty: days > 3 ? 2 : 1, ...freezing }),
    freezing && clothing('Winter boots', { reason: 'With a good grip, for snow and ice' }),
    freezing && style !== 'snow' && clothing('Wool socks', { qty: days > 3 ? 2 : 1 }),
    cold && toiletry('Lip balm'),
  ];
}

export function againstRain({ outlook, style }: Conditions): Suggestions {
  const { showery, wet, monsoon, cold, freezing } = outlook;
  const needsFreeHands = style === 'outdoors' || style === 'backpacking';
  const jacket = wet ?? (needsFreeHands ? showery : undefined);
  if (style === 'snow') return [];
  return [
    jacket && clothing(cold ? 'Rain jacket' : 'Light rain jacket', jacket),
    style === 'outdoors' && cold && jacket && clothing('Waterproof trousers'),
    !needsFreeHands && !freezing && showery && gear('Compact umbrella', wet ? {} : showery),
    monsoon && gear('Waterproof phone pouch', monsoon),
  ];
}

export function againstSun({ outlook, days }: Conditions): Suggestions {
  const { sunny, hot, scorching, mosquitoes, thinAir } = outlook;
  return [
    (sunny ?? thinAir) && gear('Sunglasses'),
    (sunny ?? thinAir) && toiletry('Sunscreen'),
    hot && clothing('Sun hat'),
    days > 1 && scorching && health('Rehydration salts', scorching),
    mosquitoes && health('Insect repellent', mosquitoes),
    thinAir && health('Altitude sickness remedy', thinAir),
  ];
}

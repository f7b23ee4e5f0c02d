import type { Conditions } from '../conditions';
import { clothing, gear, type Suggestions } from '../suggestion';

/** Up to this many days, carrying everything is less trouble than a wash. */
const DAYS_WITHOUT_LAUNDRY = 8;
const DAYS_BETWEEN_WASHES = { suitcase: 7, backpack: 5 };

export function everydayClothes({ days, style, outlook }: Conditions): Suggestions {
  if (days === 1) return [];
  const needsLaundry = days > DAYS_WITHOUT_LAUNDRY;
  const outfits = needsLaundry
    ? DAYS_BETWEEN_WASHES[style === 'backpacking' ? 'backpack' : 'suitcase']
    : days;
  const reason = needsLaundry ? `For ${days} days, with a wash every ${outfits}` : null;
  const onePer = (daysEach: number): number => Math.ceil(outfits / daysEach);

  const isAlwaysHot = outlook.hot !== undefined && !outlook.coolNights;
  const smartTops = style === 'business' ? Math.min(outfits, 5) : 0;
  const casualTops = Math.max(1, outfits - smartTops);
  const longShare = outlook.sunny ? 1 / 3 : 2 / 3;
  const longTops = outlook.coolNights ? Math.floor(casualTops * longShare) : 0;
  return [
    clothing('Underwear', { qty: outfits + (needsLaundry ? 0 : 1), reason }),
    clothing('Socks', { qty: style === 'beach' && isAlwaysHot ? onePer(3) : outfits }),
    smartTops > 0 && clothing('Smart shirts', { qty: smartTops }),
    clothing('T-shirts', { qty: casualTops - longTops }),
    longTops > 0 && clothing('Long-sleeved tops', { qty: longTops }),
    clothing('Trousers', { qty: isAlwaysHot ? 1 : onePer(4) }),
    outlook.hot &&
      style !== 'business' &&
      clothing('Shorts', { qty: onePer(isAlwaysHot ? 3 : 5), ...outlook.hot }),
    clothing('Sleepwear'),
    days > 4 && gear('Laundry bag'),
    needsLaundry && gear('Laundry detergent', { reason: `To wash clothes every ${outfits} days` }),
  ];
}

import { daysOf, GUIDE, km, minutesOf, type Case, type Day } from './basics';

const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
/** 60 km/h, on roads that are a quarter longer than the straight line. */
const ROAD_MIN_PER_KM = 1.25;
const SIGHTS = GUIDE.flatMap((town) => town.sights);
type GuideSight = (typeof SIGHTS)[number];

const pairsOf = <Item>(items: Item[]) => items.slice(1).map((item, index) => [items[index], item]);
const thousandths = (amount: string) => {
  const [whole, fraction = ''] = amount.split('.');
  return BigInt(whole + fraction.padEnd(3, '0'));
};
const sumOf = (amounts: string[]) => amounts.reduce((sum, amount) => sum + thousandths(amount), 0n);
const withSwaps = ({ plan }: Case) => plan.items.flatMap((item) => [item, ...item.alternatives]);

function isOpen(sight: GuideSight, date: string) {
  const month = Number(date.slice(5, 7));
  const [first, last] = (sight.months || '1-12').split('-').map(Number);
  const inSeason =
    first <= last ? month >= first && month <= last : month >= first || month <= last;
  return inSeason && !sight.closed.includes(WEEKDAYS[new Date(date).getUTCDay()]);
}

/** Days with no travel in them or just before them, and with nothing of the user's own. */
export function fullDaysOf(trip: Case) {
  const travels = (day: Day) => day.items.some(({ kind }) => kind === 'travel');
  const flies = (day: Day) => day.items.some(({ label }) => label?.startsWith('Flight'));
  return pairsOf(daysOf(trip))
    .slice(0, -1)
    .filter(([before, day]) => day.guide && !travels(day) && !flies(before) && day.own.length === 0)
    .map(([, day]) => day);
}

/** A theme park, a long hike or a distant sight: over six hours, with the road there and back. */
export function isOneBigOuting({ items, guide }: Day) {
  const sights = items.filter(({ kind }) => kind === 'sight');
  return (
    sights.length < 3 &&
    sights.some(
      (sight) =>
        sight.label !== 'Nearby town' &&
        sight.durationMin + 2 * ROAD_MIN_PER_KM * km(guide!, sight) > 360
    )
  );
}

/** Each rule lists the ways in which a plan breaks it. */
export const RULES: Record<string, (trip: Case) => string[]> = {
  'every date has items, and no item lies outside the trip'(trip) {
    const days = daysOf(trip);
    const placed = days.flatMap((day) => day.items).length;
    return [
      ...days
        .filter((day) => day.items.length + day.own.length === 0)
        .map((day) => `${day.date} is empty`),
      ...(placed === trip.plan.items.length ? [] : ['an item lies outside the trip']),
    ];
  },

  'nothing overlaps, also after a swap'(trip) {
    return daysOf(trip).flatMap(({ date, items, own }) =>
      items.flatMap((item) => {
        const others = [...items, ...own]
          .filter((other) => other !== item && other.time)
          .map(minutesOf);
        return [item, ...item.alternatives]
          .filter((option) => {
            const { from, to } = minutesOf(option);
            return (
              to > 1440 || to <= from || others.some((other) => from < other.to && other.from < to)
            );
          })
          .map(({ title }) => `${title} on ${date}`);
      })
    );
  },

  'there is time to get from each sight to the next'(trip) {
    return daysOf(trip).flatMap(({ items }) =>
      pairsOf(items.filter(({ lat }) => lat !== null))
        .filter(
          ([from, to]) =>
            minutesOf(to).from - minutesOf(from).to <
            Math.min(km(from, to) * 12, 5 + km(from, to) * 0.75)
        )
        .map(([from, to]) => `${from.title} to ${to.title}`)
    );
  },

  'nothing repeats, among items, swaps and the trip’s own items'(trip) {
    const own = new Set(trip.snapshot.itineraryItems.map((item) => item.placeName));
    const titles = withSwaps(trip)
      .filter(({ kind }) => kind === 'sight' || kind === 'idea')
      .map(({ title }) => title);
    const doubledMeals = daysOf(trip).flatMap(({ date, items, own: ownItems }) =>
      [/lunch/i, /dinner/i]
        .filter((meal) => {
          const added = items.filter(
            ({ kind, title }) => kind === 'meal' && meal.test(title.split(' ')[0])
          );
          return added.length > (ownItems.some(({ title }) => meal.test(title)) ? 0 : 1);
        })
        .map((meal) => `${meal.source} on ${date}`)
    );
    return [
      ...titles.filter((title, index) => own.has(title) || titles.indexOf(title) < index),
      ...doubledMeals,
    ];
  },

  'every sight is in the guide, and open on its day'(trip) {
    return withSwaps(trip)
      .filter(({ kind, label }) => kind === 'sight' && label !== 'Nearby town')
      .filter(
        ({ title, lat, dayDate }) =>
          !SIGHTS.some(
            (sight) =>
              title.startsWith(sight.name) && Number(sight.lat) === lat && isOpen(sight, dayDate)
          )
      )
      .map(({ title, dayDate }) => `${title} on ${dayDate}`);
  },

  'days are spent at their destination, with travel between two'(trip) {
    const days = daysOf(trip);
    const astray = days.flatMap(({ guide, items }) =>
      items.filter((item) => guide && item.lat !== null && km(guide, item) > 250)
    );
    const jumps = pairsOf(days).filter(
      ([before, day]) =>
        before.guide &&
        day.guide &&
        before.guide !== day.guide &&
        day.own.length === 0 &&
        !day.items.some(({ kind }) => kind === 'travel')
    );
    return [
      ...astray.map(({ title }) => title),
      ...jumps.map(([, day]) => `no travel on ${day.date}`),
    ];
  },

  'the plan fits what is left of the budget, or says how far it falls short'({ snapshot, plan }) {
    const { budget, currency } = snapshot.trip;
    const total = sumOf(plan.items.map((item) => item.estimatedCost));
    if (total !== thousandths(plan.estimatedTotal)) return ['the total is not the sum'];
    if (plan.currency !== currency)
      return plan.notices.join().includes(`No rate is known for ${currency}`)
        ? []
        : ['another currency'];
    if (budget === null) return [];

    const left =
      thousandths(budget) -
      sumOf([...snapshot.expenses.map(({ amount }) => amount), plan.budget!.forLodging]);
    const saysShort = plan.notices.some((notice) => notice.includes('falls short'));
    if (total > left)
      return saysShort && thousandths(plan.budget!.shortfall) === total - left
        ? []
        : ['silently over'];
    const dearest = plan.items.map(
      (item) =>
        [item, ...item.alternatives]
          .map(({ estimatedCost }) => estimatedCost)
          .sort((a, b) => Number(b) - Number(a))[0]
    );
    return [
      ...(saysShort ? ['a false shortfall'] : []),
      ...(sumOf(dearest) > left ? ['swaps break the budget'] : []),
    ];
  },

  'a full day has three named sights or one big outing, until the guide runs out'(trip) {
    const used = [...trip.plan.items, ...trip.snapshot.itineraryItems].map(
      ({ placeName }) => placeName?.split(',')[0]
    );
    const isSaving = trip.plan.notices.some((notice) => /save money|cheapest/.test(notice));
    const isOtherStop = (town: (typeof GUIDE)[number]) =>
      trip.plan.days.some(({ placeName }) => placeName === town.name);
    return fullDaysOf(trip).flatMap((day) => {
      const named = day.items.filter(({ kind }) => kind === 'sight').length;
      if (named >= 3 || isOneBigOuting(day)) return [];
      const left = day.guide!.sights.filter(
        (sight) =>
          !used.includes(sight.name) &&
          isOpen(sight, day.date) &&
          !(isSaving && sight.price !== '0') &&
          !sight.time &&
          sight.kind !== 'nightlife' &&
          Number(sight.minutes) <= 120 &&
          GUIDE.filter(isOtherStop).every(
            (town) => km(day.guide!, sight) <= Math.min(15, km(town, sight))
          )
      );
      return named + left.length >= 3
        ? [
            `${day.date} in ${day.guide!.name} has ${named}; unused: ${left.map(({ name }) => name)}`,
          ]
        : [];
    });
  },
};

import { daysOf, GUIDE, isOpen, km, minutesOf, OUTING_STOPS, type Case } from './basics';
import { findDaysLackingSights } from './fullDays';

const SIGHTS = [...GUIDE.flatMap((town) => town.sights), ...OUTING_STOPS];

const pairsOf = <Item>(items: Item[]) => items.slice(1).map((item, index) => [items[index], item]);
const thousandths = (amount: string) => {
  const [whole, fraction = ''] = amount.split('.');
  return BigInt(whole + fraction.padEnd(3, '0'));
};
const sumOf = (amounts: string[]) => amounts.reduce((sum, amount) => sum + thousandths(amount), 0n);
const withSwaps = ({ plan }: Case) => plan.items.flatMap((item) => [item, ...item.alternatives]);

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

  'a full day has three named sights until the guide runs out': findDaysLackingSights,
};

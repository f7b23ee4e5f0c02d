import {
  listTravellerIds,
  type Expense,
  type Settlement,
  type Traveller,
} from '@dayfarer/core/records';
import { compareText, foldText } from '@dayfarer/core/text';
import type { Plans } from '@/shared/sync';
import type { Option } from '@/shared/ui/option';

export interface Person extends Pick<Traveller, 'id' | 'name' | 'role'> {
  isYou: boolean;
  /** Appears in an expense or a payment, and so cannot be removed. */
  isInCosts: boolean;
}

export interface CostRecords {
  travellers: readonly Traveller[];
  expenses: readonly Expense[];
  settlements: readonly Settlement[];
}

const UNKNOWN = { name: 'Former member', role: 'former' } as const;

/**
 * Everyone on the trip and everyone in its costs: the user first, then by name. A companion who was
 * removed on one device while another gave them an expense is still here.
 */
export function peopleOf(plans: Plans, tripId: string, records: CostRecords): Person[] {
  const { account } = plans;
  const inCosts = idsInCosts(records);
  const present = records.travellers.filter(({ role }) => role !== 'former').map(({ id }) => id);

  function personWith(id: string): Person {
    const isYou = id === account.id;
    // The server makes the user's own traveller, so a trip made offline has none yet.
    const { name, role } = isYou
      ? { name: account.displayName, role: 'member' as const }
      : (plans.findEvenIfDeleted('traveller', { id, tripId }) ?? UNKNOWN);
    return { id, name, role, isYou, isInCosts: inCosts.has(id) };
  }

  return [...new Set([account.id, ...present, ...inCosts])]
    .map(personWith)
    .sort(
      (a, b) => Number(b.isYou) - Number(a.isYou) || compareText(foldText(a.name), foldText(b.name))
    );
}

/** A person's name, or `you` for the user. */
export function nameOf(people: readonly Person[], id: string, you = 'You'): string {
  const person = people.find((each) => each.id === id);
  return person?.isYou ? you : (person ?? UNKNOWN).name;
}

function idsInCosts({ expenses, settlements }: CostRecords): Set<string> {
  const ids = new Set(settlements.flatMap(({ fromId, toId }) => [fromId, toId]));
  for (const expense of expenses) {
    ids.add(expense.payerId);
    for (const id of sharerIds(expense)) ids.add(id);
  }
  return ids;
}

/** Whom an expense was for. */
export function sharerIds({ payerId, split }: Expense): string[] {
  return split === null ? [payerId] : listTravellerIds(split);
}

export function personOptions(people: readonly Person[]): Option<string>[] {
  return people.map(({ id }) => ({ value: id, label: nameOf(people, id) }));
}

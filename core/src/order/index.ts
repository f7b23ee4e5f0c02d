import { compareText } from '../text';

export interface Ordered {
  id: string;
  order: number;
}

// Room for twenty moves into one gap before the list has to be spread out again.
const STEP = 2 ** 20;

export function byOrder(a: Ordered, b: Ordered): number {
  return a.order - b.order || compareText(a.id, b.id);
}

/** The order of the `nth` new record, counted from 0, to be put after all of `list`. */
export function orderAfter(list: readonly Pick<Ordered, 'order'>[], nth = 0): number {
  const lastOrder = list.reduce((last, { order }) => Math.max(last, order), 0);
  return Math.min(lastOrder + STEP * (nth + 1), Number.MAX_SAFE_INTEGER);
}

/**
 * The writes that put `id` at `index` among `others`, which are sorted and do not include it.
 * That is one write, unless its neighbours have no room left between them.
 */
export function placeAt(others: readonly Ordered[], id: string, index: number): Ordered[] {
  const before = others[index - 1]?.order ?? -Infinity;
  const after = others[index]?.order ?? Infinity;
  const order = after === Infinity ? orderAfter(others) : getOrderBefore(after, before);
  if (before < order && order < after) return [{ id, order }];

  const ids = others.map((other) => other.id);
  ids.splice(index, 0, id);
  return ids.map((each, position) => ({ id: each, order: orderAfter([], position) }));
}

function getOrderBefore(after: number, before: number): number {
  if (before === -Infinity) return Math.max(after - STEP, Number.MIN_SAFE_INTEGER);
  return before + Math.floor((after - before) / 2);
}

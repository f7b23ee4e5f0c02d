import type { Coordinates } from '@dayfarer/core/geo';
import { roundUp, toMinutes } from '../numbers';
import type { Candidate, DayFrame, DayPlan, Hop, Meal, StartWindow, Visit } from '../types';
import { hopBetween, NO_HOP } from './hops';
import { startWindowOf } from './openingHours';
import { getEndPlace, isOuting } from './outings';

// An order costs its kilometres between stops. These small weights settle near ties.
const KM_PER_AWKWARD_MIN = 0.003;
const LODGING_LEG_WEIGHT = 0.02;
const NEGLIGIBLE_KM = 0.05;

const VISIT_WITH_LUNCH_MIN = 210;
const DINNER_BACK_IN_TOWN_KM = 7;
const FREE_TIME_FROM = toMinutes(15);
/** The index in `Search.places` of the town's centre, which stands in for the lodging. */
const TOWN = 0;

/** Each task has one bit in `State.todo`. */
type Task = StopTask | MealTask;
type StopTask = StartWindow & { bit: number; stop: Candidate; place: number; endPlace: number };
type MealTask = StartWindow & { bit: number; meal: Meal };

interface State {
  todo: number;
  place: number;
  now: number;
  commitmentsKept: number;
  hasSetOut: boolean;
  cost: number;
  visits: Visit[];
}

interface Search {
  frame: DayFrame;
  /** The most urgent first. */
  tasks: Task[];
  meals: MealTask[];
  /** The town, then where each commitment starts and ends, then the stops. */
  places: (Coordinates | null)[];
  hops: (Hop | undefined)[];
  reached: Map<number, State[]>;
  best: (Pick<DayPlan, 'visits' | 'wayBack'> & { cost: number }) | null;
}

/**
 * The shortest order of `stops` that keeps opening hours, daylight, meals and the day's
 * commitments, with its times; null if there is none. It is a branch and bound over all orders.
 */
export function searchOrders(frame: DayFrame, stops: Candidate[]): DayPlan | null {
  const places = [null, ...frame.commitments.flatMap(({ startsAt, endsAt }) => [startsAt, endsAt])];
  const tasks: Task[] = [];
  for (const stop of stops) {
    const window = startWindowOf(stop, frame);
    if (!window) return null;
    const place = places.push(stop.position) - 1;
    tasks.push({
      earliest: window.earliest,
      latest: window.latest,
      bit: 1 << tasks.length,
      stop,
      place,
      endPlace: isOuting(stop) ? places.push(getEndPlace(stop).position) - 1 : place,
    });
  }
  for (const meal of frame.meals) {
    tasks.push({ earliest: meal.earliest, latest: meal.latest, bit: 1 << tasks.length, meal });
  }

  tasks.sort((a, b) => deadlineOf(a) - deadlineOf(b));

  const meals = tasks.filter((task) => 'meal' in task);
  const search: Search = { frame, tasks, meals, places, hops: [], reached: new Map(), best: null };
  explore(search, {
    todo: (1 << tasks.length) - 1,
    place: TOWN,
    now: frame.hours.start,
    commitmentsKept: 0,
    hasSetOut: false,
    cost: 0,
    visits: [],
  });
  return search.best && { frame, stops, visits: search.best.visits, wayBack: search.best.wayBack };
}

function explore(search: Search, state: State): void {
  const open = search.tasks.filter((task) => state.todo & task.bit);
  if (
    search.best &&
    state.cost + getLowerBoundKm(search, state, open) + NEGLIGIBLE_KM >= search.best.cost
  )
    return;
  if (isTooLate(state, open) || !recordIfNotDominated(search, state)) return;

  for (const task of open) {
    if (isTooEarly(task, open)) continue;
    const next = 'stop' in task ? afterStop(search, state, task) : afterMeal(search, state, task);
    if (next && leavesTimeToGoOn(search, next)) explore(search, next);
  }
  const afterCommitment = afterNextCommitment(search, state);
  if (afterCommitment) explore(search, afterCommitment);
  else if (open.length === 0) finish(search, state);
}

/** No order can do better than to reach each stop from the nearest place still in play. */
function getLowerBoundKm(search: Search, state: State, open: Task[]): number {
  if (!state.hasSetOut || state.commitmentsKept < search.frame.commitments.length) return 0;
  let km = 0;
  for (const task of open) {
    if (!('stop' in task)) continue;
    let nearest = hopOf(search, state.place, task.place).km;
    for (const other of open) {
      if (other !== task && 'stop' in other)
        nearest = Math.min(nearest, hopOf(search, other.endPlace, task.place).km);
    }
    km += nearest;
  }
  return km;
}

/** True when the tasks, which are most urgent first, would not fit even with no travel between them. */
function isTooLate({ now }: State, open: Task[]): boolean {
  let time = now;
  for (const task of open) {
    if (('stop' in task ? time : now) > task.latest) return true;
    if ('stop' in task) time += task.stop.durationMin;
  }
  return false;
}

/** True when waiting for a task would use up another's last chance. */
function isTooEarly(task: Task, open: Task[]): boolean {
  return open.some((other) => other.latest < task.earliest && 'stop' in other);
}

function deadlineOf(task: Task): number {
  return task.latest + ('stop' in task ? task.stop : task.meal).durationMin;
}

/** False when the same tasks were already done, ending in the same place, sooner and for less. */
function recordIfNotDominated({ reached, places }: Search, state: State): boolean {
  const key = (state.todo * places.length + state.place) * places.length + state.commitmentsKept;
  const rivals = reached.get(key) ?? [];
  const isBeaten = rivals.some(
    ({ now, cost }) =>
      now <= state.now && cost + (state.now - now) * KM_PER_AWKWARD_MIN <= state.cost
  );
  if (isBeaten) return false;
  rivals.push(state);
  reached.set(key, rivals);
  return true;
}

function afterStop(search: Search, state: State, task: StopTask): State | null {
  const { stop, place } = task;
  const hop = hopOf(search, state.place, place);
  const start = roundStartTime(search, Math.max(state.now + hop.minutes, task.earliest));
  if (start > task.latest) return null;

  const end = start + stop.durationMin;
  const included = search.meals.find(
    ({ meal, bit }) => state.todo & bit && servesMeal(stop, meal, start)
  );
  if (isDinnerOut(stop) && !included) return null;
  const readyAt = Math.max(state.now + hop.minutes, search.frame.firstStopAt);
  const idleMin = start < FREE_TIME_FROM ? start - readyAt : 0;
  return {
    todo: state.todo & ~task.bit & ~(included?.bit ?? 0),
    place: task.endPlace,
    now: end,
    commitmentsKept: state.commitmentsKept,
    hasSetOut: true,
    cost: state.cost + legCost(hop, state.hasSetOut) + idleMin * KM_PER_AWKWARD_MIN,
    visits: [
      ...state.visits,
      { type: 'stop', stop, start, end, hop, includedMeal: included?.meal ?? null },
    ],
  };
}

function isDinnerOut({ kind, timeOfDay }: Candidate): boolean {
  return kind === 'food' && timeOfDay === 'evening';
}

/** A night market is dinner, and a long visit that runs through lunchtime has lunch in it. */
function servesMeal(stop: Candidate, meal: Meal, start: number): boolean {
  if (meal.name === 'Dinner') return isDinnerOut(stop);
  const runsThrough = start <= meal.earliest + 30 && start + stop.durationMin >= meal.latest - 30;
  return runsThrough && stop.durationMin >= VISIT_WITH_LUNCH_MIN;
}

function afterMeal(search: Search, state: State, { meal, bit }: MealTask): State | null {
  const wayBack = hopOf(search, state.place, TOWN);
  const goesBack = meal.name === 'Dinner' && wayBack.km > DINNER_BACK_IN_TOWN_KM;
  const hop = goesBack ? wayBack : NO_HOP;
  const endsDay = state.todo === bit && state.commitmentsKept === search.frame.commitments.length;
  const unhurried = Math.min(meal.ideal, search.frame.hours.end - meal.durationMin - 60);
  const start = roundStartTime(
    search,
    Math.max(state.now + hop.minutes, meal.earliest, endsDay ? unhurried : 0)
  );
  if (start > meal.latest) return null;

  const end = start + meal.durationMin;
  const idleMin =
    start < FREE_TIME_FROM ? start - Math.max(state.now, search.frame.firstStopAt) : 0;
  const awkwardMin = idleMin + Math.abs(start - meal.ideal);
  return {
    todo: state.todo & ~bit,
    place: goesBack ? TOWN : state.place,
    now: end,
    commitmentsKept: state.commitmentsKept,
    hasSetOut: state.hasSetOut,
    cost: state.cost + legCost(hop, !endsDay) + awkwardMin * KM_PER_AWKWARD_MIN,
    visits: [...state.visits, { type: 'meal', meal, start, end, hop }],
  };
}

function afterNextCommitment(search: Search, state: State): State | null {
  const commitment = search.frame.commitments[state.commitmentsKept];
  if (!commitment) return null;
  const startPlace = nextCommitmentPlace(state);
  const isOnRoute = state.hasSetOut && commitment.startsAt !== null;
  return {
    ...state,
    place: startPlace + 1,
    now: Math.max(state.now, commitment.end),
    commitmentsKept: state.commitmentsKept + 1,
    hasSetOut: state.hasSetOut || commitment.endsAt !== null,
    cost:
      state.cost +
      legCost(
        hopOf(search, state.place, startPlace),
        isOnRoute || (state.hasSetOut && state.todo > 0)
      ),
  };
}

function leavesTimeToGoOn(search: Search, state: State): boolean {
  const { commitments, hours } = search.frame;
  if (state.now + hopOf(search, state.place, TOWN).minutes > hours.end) return false;
  const commitment = commitments[state.commitmentsKept];
  return (
    !commitment ||
    state.now + hopOf(search, state.place, nextCommitmentPlace(state)).minutes <= commitment.start
  );
}

function finish(search: Search, { place, cost, visits }: State): void {
  const wayBack = hopOf(search, place, TOWN);
  const total = cost + legCost(wayBack, false);
  if (!search.best || total < search.best.cost) search.best = { cost: total, visits, wayBack };
}

function nextCommitmentPlace({ commitmentsKept }: State): number {
  return 1 + 2 * commitmentsKept;
}

function hopOf({ hops, places, frame }: Search, from: number, to: number): Hop {
  return (hops[from * places.length + to] ??= hopBetween(
    places[from] ?? null,
    places[to] ?? null,
    frame.town
  ));
}

function legCost(hop: Hop, isBetweenStops: boolean): number {
  return isBetweenStops ? hop.km : hop.km * LODGING_LEG_WEIGHT;
}

/** Quarter hours read well and leave some slack, which a short winter day cannot spare. */
function roundStartTime({ frame }: Search, time: number): number {
  return roundUp(time, frame.daylight.isShort ? 5 : 15);
}

import type { SuggestedStop } from '@dayfarer/core/api';
import { getDistanceKm } from '@dayfarer/core/geo';
import { roundMoney } from '@dayfarer/core/money';
import type { OutingStop } from '../../../guide';
import { minBy, sumBy } from '../../lists';
import { durationText } from '../../words';
import { visitCost, type Pricing } from '../costs/prices';
import { NO_HOP } from '../stops/hops';
import { sumOutingStopMinutes, toPlace } from '../stops/outings';
import type { Candidate, DayPlan, Meal, MealVisit, StopVisit, Town, Visit } from '../types';
import { describeMeal, describeStop } from './describe';

const TIME_STEP_MIN = 5;

/** One item for each stop of an outing, and one for its lunch. The first has the tickets and fares. */
export function describeOuting(outing: StopVisit, day: DayPlan, pricing: Pricing): SuggestedStop[] {
  const stopVisits = splitIntoStops(outing, day.frame.town);
  const visits = outing.includedMeal ? insertMeal(stopVisits, outing.includedMeal) : stopVisits;
  const mealVisit = visits.find(({ type }) => type === 'meal');
  const mealCost = mealVisit ? visitCost(mealVisit, day, pricing) : 0;
  // Subtracting keeps the sum equal to the rounded cost that was fitted to the budget.
  const outingCost = roundMoney(visitCost(outing, day, pricing).minus(mealCost), pricing.currency);
  const { title, durationMin } = outing.stop;
  const overview = `About ${durationText(durationMin)} in all, with the stops that follow.`;

  return visits.map((visit) => {
    if (visit.type === 'meal') return describeMeal(visit, { ...day, visits }, pricing);
    const item = { ...describeStop(visit, day, pricing), outing: { title, durationMin } };
    const stop = outing.stop.outingStops.find(({ name }) => name === visit.stop.title);
    return stop
      ? { ...item, note: getStopNote(stop, outing.stop) }
      : { ...item, note: `${overview} ${item.note}`, estimatedCost: outingCost };
  });
}

/** Shortens the visits in proportion, by the length of the included meal. */
function splitIntoStops(outing: StopVisit, town: Town): StopVisit[] {
  const { stop, includedMeal } = outing;
  const firstVisitMin = stop.durationMin - sumOutingStopMinutes(stop);
  const totalVisitMin = firstVisitMin + sumBy(stop.outingStops, ({ durationMin }) => durationMin);
  const scale = 1 - (includedMeal?.durationMin ?? 0) / totalVisitMin;
  const scaleDuration = (minutes: number): number =>
    Math.floor((minutes * scale) / TIME_STEP_MIN) * TIME_STEP_MIN;

  let end = outing.start + scaleDuration(firstVisitMin);
  const firstStop = { ...stop, outingStops: [] };
  const visits: StopVisit[] = [{ ...outing, stop: firstStop, end, includedMeal: null }];
  for (const outingStop of stop.outingStops) {
    const start = end + outingStop.travelMin;
    end = start + scaleDuration(outingStop.durationMin);
    const candidate = toCandidate(outingStop, stop, town);
    visits.push({ type: 'stop', stop: candidate, start, end, hop: NO_HOP, includedMeal: null });
  }
  return visits;
}

function toCandidate(stop: OutingStop, outing: Candidate, town: Town): Candidate {
  const kmFromTown = getDistanceKm(town.position ?? stop, stop);
  return { ...outing, ...toPlace(stop), kmFromTown, ticketUsd: 0, outingStops: [] };
}

/** Inserts `meal` after the visit that ends nearest its time, and delays the later visits. */
function insertMeal(visits: StopVisit[], meal: Meal): Visit[] {
  const previous = minBy(visits, ({ end }) => Math.abs(end - meal.ideal));
  if (!previous) return visits;
  const { durationMin } = meal;
  const start = previous.end;
  const mealVisit: MealVisit = { type: 'meal', meal, start, end: start + durationMin, hop: NO_HOP };
  const mealIndex = visits.indexOf(previous) + 1;
  const delayedVisits = visits
    .slice(mealIndex)
    .map((visit) => ({ ...visit, start: visit.start + durationMin, end: visit.end + durationMin }));
  return [...visits.slice(0, mealIndex), mealVisit, ...delayedVisits];
}

function getStopNote({ travelMin, returnMin }: OutingStop, outing: Candidate): string {
  const notes = [
    `Part of “${outing.title}”${outing.ticketUsd > 0 ? ', whose estimate includes it' : ''}.`,
    `About ${durationText(travelMin)} from the stop before.`,
    returnMin > 0 && `Allow about ${durationText(returnMin)} for the way back.`,
  ];
  return notes.filter(Boolean).join(' ');
}

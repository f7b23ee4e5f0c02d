import { getEndPlace } from '../stops/outings';
import type { DayPlan, MealVisit, Place } from '../types';
import { inTown } from '../where/towns';

/** After a longer break, people have wandered off or gone back to their lodging. */
const STILL_THERE_MIN = 55;
const OUTSKIRTS_KM = 10;
/** A tour or a cruise is no place to be near. */
const NOT_A_PLACE =
  /\b(from|to|by|at|tour|cruise|ride|show|trip|safari|ferry|walk|hike|trek|class|dance)\b/i;

interface MealLocation {
  /** "near Nishiki Market", "in Trastevere", "in Kyoto". */
  phrase: string;
  /** The stop that `phrase` names, if any. */
  stop?: Place;
}

export function whereToEat(meal: MealVisit, { visits, frame }: DayPlan): MealLocation {
  const index = visits.indexOf(meal);
  const [before, after] = [visits[index - 1], visits[index + 1]];
  const cameFrom = before?.type === 'stop' && meal.hop.km === 0 ? before : null;

  const neighbours: Place[] = [];
  if (cameFrom && meal.start - cameFrom.end <= STILL_THERE_MIN)
    neighbours.push(getEndPlace(cameFrom.stop));
  // A meal is scheduled before the hop to the next stop.
  const isNextNear = after?.type === 'stop' && after.hop.mode === 'walk';
  if (isNextNear && after.start - meal.end <= STILL_THERE_MIN) neighbours.push(after.stop);
  const stop = neighbours.find(({ placeName }) => placeName && !NOT_A_PLACE.test(placeName));
  if (stop) return { phrase: nextTo(stop), stop };
  const isOutOfTown = cameFrom && cameFrom.stop.kmFromTown > OUTSKIRTS_KM;
  return { phrase: isOutOfTown ? 'on the way' : inTown(frame.town) };
}

function nextTo({ placeName, kind }: Place): string {
  const name = (placeName ?? '').replace(/ \(.*\)/, '');
  const isArea =
    kind === 'district' &&
    !/street|road|avenue|avenida|lane|boulevard|promenade|rambla|square|piazza|plaza/i.test(name);
  return `${isArea ? 'in' : 'near'} ${name}`;
}

import type { ItineraryParameters } from '@dayfarer/core/api';
import { getDistanceKm, type Coordinates } from '@dayfarer/core/geo';
import type { ItineraryItem } from '@dayfarer/core/records';
import { foldText } from '@dayfarer/core/text';
import * as guide from '../../../guide';
import { townsNear } from '../../../places';
import { mayLieOn } from '../days/journeys';
import { sortByDescending } from '../../lists';
import type { Candidate, DayFrame, LocatedTown, ProposedSight, Town } from '../types';
import { inTown, isLocated } from '../where/towns';
import { NAMESAKE_KM, plannedAmong } from './alreadyPlanned';
import { appealOfRank, appealTo, MUST_SEE_APPEAL } from './appeal';
import { inColdWeather, isTooColdToBathe } from './coldWeather';
import { ideasFor } from './ideas';
import { isOutingStopName, LOCAL_RADIUS_KM, omitRideToBase } from './outings';
import { applyVariation } from './variation';

/** Guide towns this far away may list a sight that is close by. */
const GUIDE_SEARCH_KM = 220;
const DAY_TRIP_KM = 80;
/** A neighbouring town's sights wait until the better part of the town's own have been seen. */
const NEIGHBOUR_APPEAL = 0.45;
const IDEA_APPEAL = 0.2;
const NEARBY_TOWNS = { withinKm: 60, searched: 60, kept: 10, visitMin: 240, minPopulation: 5000 };

interface Sources {
  frames: readonly DayFrame[];
  items: readonly ItineraryItem[];
  proposals: ReadonlyMap<Town, ProposedSight[]>;
  parameters: ItineraryParameters;
}

/** Yields each town with the closed set that its stops come from, best first. None is shared. */
export function* generateCandidatePools(
  towns: readonly Town[],
  sources: Sources
): Generator<[Town, Candidate[]]> {
  const bases = towns.filter(isLocated);
  const isPlanned = plannedAmong(sources.items);
  const distinct = namesakeFilter();
  for (const town of towns) {
    const isCold = isTooColdToBathe(town, sources.frames);
    const proposals = sources.proposals.get(town) ?? [];
    const named = isLocated(town) ? namedCandidates(town, bases, proposals) : [];
    const unplanned = [
      ...named.flatMap((place) => distinct(place, town)),
      ...ideasIn(town, towns),
    ].filter((candidate) => !isPlanned(candidate, town));
    const candidates = applyVariation(unplanned, town, sources.frames, sources.parameters.variation)
      .map((candidate) => (isCold ? inColdWeather(candidate) : candidate))
      .map((candidate) => ({ ...candidate, appeal: appealTo(sources.parameters, candidate) }))
      .filter(({ appeal }) => appeal > 0);
    yield [town, sortByAppeal(candidates, town)];
  }
}

/** The town's best-known sight stays first, whatever the interests and the variation. */
function sortByAppeal(candidates: Candidate[], town: Town): Candidate[] {
  const bestKnownTitle = town.guide?.sights[0]?.name;
  const maxAppeal = Math.max(...candidates.map(({ appeal }) => appeal));
  const adjusted = candidates.map((candidate) =>
    candidate.title === bestKnownTitle ? { ...candidate, appeal: maxAppeal } : candidate
  );
  return sortByDescending(adjusted, ({ appeal }) => appeal);
}

export function isSight({ origin }: Candidate): boolean {
  return origin === 'guide' || origin === 'model';
}

type NamedCandidate = Candidate & { position: Coordinates };

function namedCandidates(
  town: LocatedTown,
  bases: LocatedTown[],
  proposals: ProposedSight[]
): NamedCandidate[] {
  const sights = [
    ...guideSights(town, bases),
    ...proposals
      .filter(({ name }) => !isOutingStopName(name))
      .map((sight) => fromSight(sight, 'model', town)),
  ];
  // What lies nearer to another of the trip's towns is seen from there.
  return [...sights, ...nearbyTowns(town, sights)].filter(({ position, kmFromTown }) =>
    bases.every((base) => base === town || getDistanceKm(base.position, position) >= kmFromTown)
  );
}

function guideSights(town: LocatedTown, bases: LocatedTown[]): NamedCandidate[] {
  const toCandidate = (sight: guide.Sight): NamedCandidate =>
    fromSight(omitRideToBase(sight, bases), 'guide', town);
  const own = (town.guide?.sights ?? []).map(toCandidate);
  const neighbours = guide
    .townsNear(town.position, GUIDE_SEARCH_KM)
    .filter((other) => other !== town.guide && other.countryCode === town.countryCode)
    .filter((other) => mayLieOn(town, other.landmass))
    .flatMap((other) => other.sights.map(toCandidate))
    .filter(({ kmFromTown }) => kmFromTown <= DAY_TRIP_KM)
    .map((sight) => {
      const isLocalHighlight = !town.guide && sight.kmFromTown <= LOCAL_RADIUS_KM;
      return {
        ...sight,
        appeal: isLocalHighlight ? MUST_SEE_APPEAL : sight.appeal * NEIGHBOUR_APPEAL,
      };
    });
  return [...own, ...neighbours];
}

function fromSight(
  sight: ProposedSight,
  origin: 'guide' | 'model',
  town: LocatedTown
): NamedCandidate {
  const { name, lat, lng, kind, durationMin, indoors, timeOfDay, months, closedWeekdays } = sight;
  return {
    origin,
    title: name,
    placeName: name,
    position: { lat, lng },
    kmFromTown: getDistanceKm(town.position, sight),
    ticketUsd: guide.PRICE_BAND_USD[sight.priceBand],
    appeal: appealOfRank(sight.rank),
    kind,
    durationMin,
    indoors,
    timeOfDay,
    months,
    closedWeekdays,
    outingStops: sight.outingStops,
  };
}

/** Real towns within a day trip, leaving out suburbs and those whose sights are already listed. */
function nearbyTowns(town: LocatedTown, sights: NamedCandidate[]): NamedCandidate[] {
  const suburbsKm = Math.min(35, 8 + Math.sqrt(town.population) / 80);
  const covered = sights.flatMap(({ position, outingStops }) => [position, ...outingStops]);
  // From a village, a smaller village still makes a day trip.
  const minPopulation = Math.min(NEARBY_TOWNS.minPopulation, town.population / 10);
  const outings: NamedCandidate[] = [];
  for (const { name, lat, lng, countryCode, population } of townsNear(
    town.position,
    NEARBY_TOWNS.withinKm,
    NEARBY_TOWNS.searched
  )) {
    if (population < minPopulation) continue;
    const position = { lat, lng };
    const kmFromTown = getDistanceKm(town.position, position);
    const isCovered = covered.some((other) => getDistanceKm(other, position) < LOCAL_RADIUS_KM);
    if (isCovered || kmFromTown < suburbsKm || countryCode !== town.countryCode) continue;
    covered.push(position);
    outings.push({
      origin: 'nearbyTown',
      title: `Day trip to ${name}`,
      placeName: name,
      position,
      kmFromTown,
      ticketUsd: 0,
      appeal: appealOfRank(outings.length + 1) * NEIGHBOUR_APPEAL,
      kind: 'district',
      durationMin: NEARBY_TOWNS.visitMin,
      indoors: false,
      timeOfDay: null,
      months: null,
      closedWeekdays: [],
      outingStops: [],
    });
  }
  return outings.slice(0, NEARBY_TOWNS.kept);
}

/** Two towns of one name take turns at the list, so that no title appears twice. */
function ideasIn(town: Town, towns: readonly Town[]): Candidate[] {
  const namesakes = towns.filter((other) => inTown(other) === inTown(town));
  const ideas = ideasFor(town).filter((_, index) => namesakes[index % namesakes.length] === town);
  return ideas.map(({ title, priceUsd, ...traits }, index) => ({
    origin: 'idea',
    title: `${title} ${inTown(town)}`.trim(),
    placeName: null,
    position: null,
    kmFromTown: 0,
    ticketUsd: priceUsd * town.priceLevel,
    appeal: appealOfRank(index + 1) * IDEA_APPEAL,
    outingStops: [],
    ...traits,
  }));
}

/** Drops a place that is listed twice, and adds the town to the second "Chinatown" of a trip. */
function namesakeFilter(): (candidate: NamedCandidate, town: Town) => NamedCandidate[] {
  const seen = new Map<string, { position: Coordinates; town: Town }[]>();
  return (candidate, town) => {
    const { title, placeName, position } = candidate;
    const namesakes = seen.get(foldText(title)) ?? [];
    seen.set(foldText(title), [...namesakes, { position, town }]);
    if (namesakes.length === 0) return [candidate];
    const isListed = namesakes.some(
      (other) => other.town === town || getDistanceKm(other.position, position) < NAMESAKE_KM
    );
    return isListed
      ? []
      : [
          {
            ...candidate,
            title: `${title}, ${town.name}`,
            placeName: `${placeName}, ${town.name}`,
          },
        ];
  };
}

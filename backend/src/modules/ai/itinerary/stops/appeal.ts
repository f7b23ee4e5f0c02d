import type { ItineraryParameters } from '@dayfarer/core/api';
import { seededFraction } from '../numbers';
import type { Candidate } from '../types';
import { KIND_RULES } from './kinds';

/** About a town's five best-known sights: those that a first visit should not miss. */
export const MUST_SEE_APPEAL = 0.58;

const INTEREST_BOOST = 1.9;
const FAMILY_SIGHT_FOR_ADULTS = 0.65;
const VARIATION_SPREAD = 0.8;

export function isMustSee({ appeal }: Candidate): boolean {
  return appeal >= MUST_SEE_APPEAL;
}

/** 1 for the best-known sight, a half for the 7th, a quarter for the 19th. */
export function appealOfRank(rank: number): number {
  return 6 / (rank + 5);
}

/** Weighs a candidate's general appeal by who is going, and by which plan they asked for. */
export function appealTo(
  parameters: ItineraryParameters,
  { appeal, kind, title }: Candidate
): number {
  const { interest, forChildren } = KIND_RULES[kind];
  const isFamous = appeal >= MUST_SEE_APPEAL;
  const forAdults = kind === 'family' && !isFamous ? FAMILY_SIGHT_FOR_ADULTS : 1;
  const forParty = parameters.withChildren ? forChildren : forAdults;
  const forInterests = interest && parameters.interests.includes(interest) ? INTEREST_BOOST : 1;
  const weighed = appeal * forParty * forInterests * variationFactor(title, parameters.variation);
  return isFamous && weighed > 0 ? Math.max(weighed, MUST_SEE_APPEAL) : weighed;
}

function variationFactor(title: string, variation: number): number {
  if (variation === 0) return 1;
  return 1 + VARIATION_SPREAD * (seededFraction(`${variation} ${title}`) - 0.5);
}

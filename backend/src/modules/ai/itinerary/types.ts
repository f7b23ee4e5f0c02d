import type { CalendarDate } from '@dayfarer/core/dates';
import type { Coordinates } from '@dayfarer/core/geo';
import type { GuideTown, OutingStop, Sight } from '../../guide';

// Throughout the planner, a time of day is minutes after midnight on the town's own clock.

/** Where some nights are spent. A place that could not be found has no position. */
export interface Town {
  name: string | null;
  position: Coordinates | null;
  countryCode: string | null;
  tz: string;
  population: number;
  /** 1 is the United States. */
  priceLevel: number;
  guide: GuideTown | null;
}

export type LocatedTown = Town & { name: string; position: Coordinates };

export interface TownDay {
  date: CalendarDate;
  town: Town;
  /** Before the first destination's arrival date. */
  isOnTheWay: boolean;
}

export type SightTraits = Pick<
  Sight,
  'kind' | 'durationMin' | 'indoors' | 'timeOfDay' | 'months' | 'closedWeekdays'
>;

export type ProposedSight = Omit<Sight, 'townId'>;

/** Something that may become a stop. A plan holds nothing else, apart from meals and travel. */
export interface Candidate extends SightTraits {
  origin: 'guide' | 'model' | 'nearbyTown' | 'idea';
  title: string;
  placeName: string | null;
  position: Coordinates | null;
  kmFromTown: number;
  ticketUsd: number;
  /** How much this party would want it; about 1 for a town's best-known sight. */
  appeal: number;
  /** The lowest `DayFrame.dayInTown` on which it can be scheduled. */
  minDayInTown?: number;
  /** Set on the one candidate that the trip's first day must have. */
  isPinned?: boolean;
  /** An outing is scheduled and priced as one visit, and split into its stops on output. */
  outingStops: readonly OutingStop[];
}

/** A candidate, or a stop of an outing. */
export type Place = Pick<Candidate, 'title' | 'placeName' | 'kind' | 'position'>;

export interface Span {
  start: number;
  end: number;
}

/** Time that is already taken. */
export interface Commitment extends Span {
  startsAt: Coordinates | null;
  endsAt: Coordinates | null;
}

export interface Daylight extends Span {
  /** Null when the sun does not rise, or does not set. */
  sunset: number | null;
  /** Null when the night stays light. */
  darkFrom: number | null;
  isShort: boolean;
}

export interface StartWindow {
  earliest: number;
  latest: number;
}

export interface Meal extends StartWindow {
  name: 'Lunch' | 'Dinner';
  ideal: number;
  durationMin: number;
}

/** From one town to the next, door to door. */
export interface Journey {
  mode: 'Train' | 'Train or bus' | 'Bus or car' | 'Ferry' | 'Flight';
  km: number;
  durationMin: number;
  fareUsd: number;
}

/** Getting to the day's town. The journey is null when it starts from an unknown place. */
export interface Transfer extends Span {
  title: string;
  note: string;
  journey: Journey | null;
}

/** From one stop to the next. */
export interface Hop {
  mode: 'walk' | 'transit' | 'regional' | 'car' | 'unknown';
  km: number;
  minutes: number;
}

/** All that is settled about a day before its stops are chosen. */
export interface DayFrame {
  date: CalendarDate;
  month: number;
  weekday: number;
  town: Town;
  daylight: Daylight;
  /** 0 on the day of arrival. */
  dayInTown: number;
  /** Neither the first nor the last day, and with no long ride. */
  isFull: boolean;
  /** From leaving the lodging to being back. */
  hours: Span;
  firstStopAt: number;
  /** Only a sight that needs darkness ends later. */
  bedtime: number;
  transfer: Transfer | null;
  /** In order, and apart from one another. */
  commitments: Commitment[];
  /** Where the day's own items are. */
  anchors: Coordinates[];
  meals: Meal[];
  /** Minutes of visiting and getting about that the pace leaves room for. */
  effortMin: number;
  minSights: number;
  maxStops: number;
}

interface Slot extends Span {
  hop: Hop;
}
export type StopVisit = Slot & { type: 'stop'; stop: Candidate; includedMeal: Meal | null };
export type MealVisit = Slot & { type: 'meal'; meal: Meal };
export type Visit = StopVisit | MealVisit;

export interface DayPlan {
  frame: DayFrame;

  stops: Candidate[];
  /** In the order of the day. */
  visits: Visit[];
  wayBack: Hop;
}

/** A stage's outcome, with what the user should be told about it. */
export interface WithNotices<Value> {
  value: Value;
  notices: string[];
}

import type { Interest } from '@dayfarer/core/api';
import type { SightKind } from '../../../guide';

interface KindRules {
  label: string;
  interest?: Interest;
  /** The hours in which such a place is nearly always open. The guide holds none of its own. */
  opens: number;
  closes: number;
  mostInADay: number;
  /** Multiplies the appeal for a party with children. */
  forChildren: number;
}

// prettier-ignore
export const KIND_RULES: Record<SightKind, KindRules> = {
  landmark:  { label: 'Landmark',         opens: 9,   closes: 18,   mostInADay: 4, forChildren: 1 },
  history:   { label: 'Historic site',    opens: 9,   closes: 17.5, mostInADay: 4, forChildren: 0.9, interest: 'history' },
  sacred:    { label: 'Sacred site',      opens: 8.5, closes: 17,   mostInADay: 4, forChildren: 0.8, interest: 'history' },
  art:       { label: 'Art',              opens: 10,  closes: 18,   mostInADay: 2, forChildren: 0.7, interest: 'art' },
  museum:    { label: 'Museum',           opens: 10,  closes: 17.5, mostInADay: 2, forChildren: 0.9, interest: 'history' },
  district:  { label: 'Neighbourhood',    opens: 9.5, closes: 19.5, mostInADay: 3, forChildren: 0.9 },
  nature:    { label: 'Nature',           opens: 8,   closes: 18,   mostInADay: 4, forChildren: 1.2, interest: 'nature' },
  hike:      { label: 'Walk',             opens: 8,   closes: 18.5, mostInADay: 1, forChildren: 0.6, interest: 'nature' },
  beach:     { label: 'Beach',            opens: 9.5, closes: 19,   mostInADay: 2, forChildren: 1.4, interest: 'beaches' },
  views:     { label: 'Viewpoint',        opens: 9,   closes: 21,   mostInADay: 2, forChildren: 1 },
  food:      { label: 'Food and drink',   opens: 10,  closes: 18,   mostInADay: 2, forChildren: 0.9, interest: 'food' },
  shopping:  { label: 'Shopping',         opens: 10,  closes: 19.5, mostInADay: 2, forChildren: 0.7, interest: 'shopping' },
  nightlife: { label: 'Nightlife',        opens: 20,  closes: 23,   mostInADay: 1, forChildren: 0,   interest: 'nightlife' },
  show:      { label: 'Show',             opens: 11,  closes: 22,   mostInADay: 1, forChildren: 0.8, interest: 'art' },
  spa:       { label: 'Baths',            opens: 10,  closes: 21,   mostInADay: 1, forChildren: 0.6 },
  family:    { label: 'Attraction',       opens: 9.5, closes: 18,   mostInADay: 2, forChildren: 2.5 },
};

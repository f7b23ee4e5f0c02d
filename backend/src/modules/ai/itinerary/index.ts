export { buildItinerary } from './buildItinerary';
export type { LocatedTown, Noted, ProposedSight, Town } from './types';

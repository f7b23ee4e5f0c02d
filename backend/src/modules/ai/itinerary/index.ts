export { buildItinerary } from './buildItinerary';
export type { LocatedTown, Noted, ProposedSight, Town } from './types';
export { tourOf } from './where/tour';
export { townsOfArea } from './where/towns';

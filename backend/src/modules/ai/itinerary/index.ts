export { buildItinerary } from './buildItinerary';
export type { LocatedTown, ProposedSight, Town, WithNotices } from './types';
export { tourOf } from './where/tour';
export { townsOfArea } from './where/towns';

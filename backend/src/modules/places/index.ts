export type { KnownPlace } from './gazetteer';
export { locateDestination, placeById, placeNamedIn } from './locate';
export { mainTownsOf, nearestTown, townsNear } from './nearby';
export { placeRoutes } from './routes';
export { searchPlaces } from './search';
export { countryOfZone } from './zones';

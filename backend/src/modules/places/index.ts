export type { KnownPlace } from './gazetteer';
export { locateDestination, placeById } from './locate';
export { placeNamedIn } from './namedIn';
export { mainTownsOf, nearestTown, townsNear } from './nearby';
export { placeRoutes } from './routes';
export { loadPlaces, searchPlaces } from './search';
export { countryOfZone } from './zones';

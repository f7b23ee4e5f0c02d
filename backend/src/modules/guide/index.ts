export { nearestTown, townsNear, townsOfCountry } from './findTowns';
export { guideTowns } from './guideTowns';
export { type GuideTown, PRICE_BAND_USD, type Sight, type SightKind } from './schemas';

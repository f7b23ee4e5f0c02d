export { townsNear, townsOfCountry } from './findTowns';
export { guideTowns } from './guideTowns';
export { guideRoutes } from './routes';
export { type GuideTown, PRICE_BAND_USD, type Sight, type SightKind } from './schemas';

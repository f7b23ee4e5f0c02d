export { townsNear, townsOfCountry } from './findTowns';
export { getOutingStops, guideTowns } from './guideTowns';
export { guideRoutes } from './routes';
export {
  type GuideTown,
  type OutingStop,
  PRICE_BAND_USD,
  type Sight,
  type SightKind,
} from './schemas';

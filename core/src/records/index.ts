export type { FieldErrors } from './defineKind';
export * from './ids';
export * from './kinds';
export {
  checkDecimals,
  EXPENSE_CATEGORIES,
  listTravellerIds,
  type Price,
  type Split,
} from './moneyKinds';
export { checkTripDates, PLACE_KINDS, RIDE_KINDS, TRIP_COLOR_COUNT } from './tripKinds';
export * from './validation';
export * from './values';

export { READ_ONLY_TRIP, requireTrip, TRIP_NOT_FOUND } from './access';
export {
  addMember,
  alignTripsWithAccount,
  deleteTrip,
  removeMember,
  toTravellerFields,
} from './service';

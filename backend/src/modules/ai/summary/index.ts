export { summarizeTrip } from './summarizeTrip';

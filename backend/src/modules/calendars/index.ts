export { calendarRoutes } from './routes';
export { readTripCalendar } from './writing/tripCalendar';

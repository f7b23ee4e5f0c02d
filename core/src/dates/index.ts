export * from './calendarDates';
export * from './clockTimes';

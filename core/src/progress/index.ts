export * from './streaks';
export * from './ticks';

export * from './format';
export * from './totals';

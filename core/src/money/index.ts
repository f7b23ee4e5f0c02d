export * from './balances';
export * from './countries';
export * from './format';
export * from './rates';
export * from './reading';
export * from './settling';
export * from './splits';
export * from './totals';
export { decimalMarkOf } from './typedNumbers';

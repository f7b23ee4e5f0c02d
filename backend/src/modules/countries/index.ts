export { plugTypesOf, priceLevelOf } from './facts';
export { unitsPerDollar } from './dollarRates';

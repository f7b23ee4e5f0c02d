export { currencyOf, plugTypesOf, priceLevelOf } from './facts';
export { unitsPerDollar } from './dollarRates';

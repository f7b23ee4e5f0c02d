export { currencyOf, plugTypesOf, priceLevelOf } from './facts';
export { dollarRatesDate, unitsPerDollar } from './dollarRates';

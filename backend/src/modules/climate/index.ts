export { usualWeather, WET_MONTH_MM, type Weather } from './usualWeather';

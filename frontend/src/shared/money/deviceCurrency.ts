import { currencyOfCountry } from '@dayfarer/core/money';
import { deviceLocale } from '@/shared/format/deviceLocale';

/** The currency of the device's region. */
export const deviceCurrency: string = currencyOfCountry(deviceLocale.regionCode ?? '') ?? 'USD';

import { deviceLocale } from './deviceLocale';

const KILOBYTE = 1024;
const formatters: Intl.NumberFormat[] = [];

/** "1,480". */
export function formatNumber(value: number, maximumFractionDigits = 0): string {
  const formatter = (formatters[maximumFractionDigits] ??= new Intl.NumberFormat(
    deviceLocale.languageTag,
    { maximumFractionDigits }
  ));
  return formatter.format(value);
}

/** "300 m", "1.2 km", "36 km". */
export function formatDistance(km: number): string {
  const metres = Math.round(km * 100) * 10;
  if (metres < 1000) return `${formatNumber(metres)} m`;
  return `${formatNumber(km, km < 10 ? 1 : 0)} km`;
}

/** "240 KB", "1.5 MB". */
export function formatFileSize(bytes: number): string {
  const kilobytes = Math.ceil(bytes / KILOBYTE);
  if (kilobytes < KILOBYTE) return `${formatNumber(kilobytes)} KB`;
  return `${formatNumber(kilobytes / KILOBYTE, 1)} MB`;
}

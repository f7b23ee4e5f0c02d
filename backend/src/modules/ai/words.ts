const listFormat = new Intl.ListFormat('en-GB');

/** "Tokyo, Kyoto and Osaka". Past `most` names, the rest are counted. */
export function listOf(names: readonly string[], most = 8): string {
  const rest = names.length - most;
  return listFormat.format(rest > 0 ? [...names.slice(0, most), `${rest} more`] : names);
}

/** "45 min", "2 h", "1 h 30". */
export function durationText(minutes: number): string {
  if (minutes < 60) return `${minutes} min`;
  const hours = `${Math.floor(minutes / 60)} h`;
  return minutes % 60 === 0 ? hours : `${hours} ${String(minutes % 60).padStart(2, '0')}`;
}

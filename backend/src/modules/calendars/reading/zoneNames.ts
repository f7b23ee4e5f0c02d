import { timeZoneSchema } from '@dayfarer/core/records';
import { WINDOWS_TO_IANA_MAP } from 'windows-iana';
import { memoize } from '../../../common/memoize';
import { DAY_MS, MINUTE_MS } from '../../../common/time';
import { ianaZone, UTC, type Zone } from '../zones';
import { getPropertyText, getPropertyValue, type Component } from './components';
import type { WorkBudget } from './workBudget';
import { repeatsOf } from './repeats';
import { timesOf, type ZoneLookup } from './times';

const YEAR_MS = 366 * DAY_MS;
const UTC_NAME = /(^|\/)(utc|z)$|coordinated universal time$/i;
/** "(UTC-05:00) Eastern Time (US & Canada)", or only "GMT+0200". */
const LABEL = /^\(?(?:GMT|UTC) ?([+-]\d\d?[:.]?(?:\d\d)?)?\)? ?(.*)$/i;
/** Each stands for several zones, and Intl would take BST for Bangladesh. */
const AMBIGUOUS = /^(AST|BST|CST|IST|NST|SST)$/i;
const WORLD = '001';

const BY_WINDOWS_NAME = new Map<string, string>(
  WINDOWS_TO_IANA_MAP.filter(({ territory }) => territory === WORLD).map(
    ({ windowsName, iana }) => [windowsName.toLowerCase(), iana[0]]
  )
);
const BY_TOWN = new Map(
  Intl.supportedValuesOf('timeZone').map((tz) => [tz.split('/').at(-1)?.replaceAll('_', ' '), tz])
);

/** Finds the zones that a file names: by any name in use, or else by the file's own definition. */
export function zoneLookupFor(definitions: readonly Component[], budget: WorkBudget): ZoneLookup {
  const defined = new Map(definitions.map((each) => [getPropertyText(each, 'tzid'), each]));
  return memoize((name: string) => {
    if (UTC_NAME.test(name)) return UTC;
    const tz = BY_WINDOWS_NAME.get(name.toLowerCase()) ?? ianaNameIn(name);
    if (tz) return ianaZone(tz);
    const definition = defined.get(name);
    return definition ? definedZone(definition, budget) : labelledZone(name);
  });
}

/** Some programs put a path first: "/mozilla.org/20070129_1/Europe/Berlin". */
function ianaNameIn(name: string): string | undefined {
  if (AMBIGUOUS.test(name)) return undefined;
  const parts = name.split('/');
  const endings = new Set([3, 2].map((count) => parts.slice(-count).join('/')));
  return [...endings].find((ending) => timeZoneSchema.safeParse(ending).success);
}

function labelledZone(label: string): Zone | null {
  const [match, offset = '', names = ''] = LABEL.exec(label) ?? [];
  if (!match) return null;
  const tz =
    BY_WINDOWS_NAME.get(names.toLowerCase().replace(/ time\b.*/, ' standard time')) ??
    names
      .split(/[,/]/)
      .map((town) => BY_TOWN.get(town.trim()))
      .find(Boolean);
  return tz ? ianaZone(tz) : { tz: null, offsetAt: () => offsetMs(offset) };
}

/** ical.js has this too, but follows the file's rules for clock changes with no bound. */
function definedZone({ children }: Component, budget: WorkBudget): Zone {
  const changesUpTo = memoize((year: number) => {
    const span = { from: (year - 1) * YEAR_MS, to: (year + 1) * YEAR_MS + DAY_MS };
    const changes = children.flatMap((observance) => {
      const [first] = timesOf(observance, 'dtstart');
      if (!first) return [];
      const rule = getPropertyValue(observance, 'rrule');
      const listed = [first, ...timesOf(observance, 'rdate')].map(({ wall }) => wall);
      const repeated = rule ? repeatsOf(rule, first, span, budget).starts : [];
      const before = offsetMs(getPropertyText(observance, 'tzoffsetfrom'));
      const offset = offsetMs(getPropertyText(observance, 'tzoffsetto'));
      return [...listed, ...repeated].map((wall) => ({ at: wall - before, offset }));
    });
    budget.stepsLeft -= changes.length + children.length;
    return changes.sort((a, b) => b.at - a.at);
  });
  return {
    tz: null,
    offsetAt(instant) {
      const changes = budget.stepsLeft > 0 ? changesUpTo(Math.floor(instant / YEAR_MS)) : [];
      return changes.find(({ at }) => at <= instant)?.offset ?? 0;
    },
  };
}

function offsetMs(text: string): number {
  const [, sign, hours = 0, minutes = 0] = /^([+-])(\d\d?)[:.]?(\d\d)?/.exec(text) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * MINUTE_MS;
}

import { LIMITS } from '@dayfarer/core/limits';
import ICAL from 'ical.js';
import { ApiError } from '../../../common/errors';
import { EXTRAS_PROPERTY } from '../ownEvents';
import type { WorkBudget } from './workBudget';

/** A line of the file, as jCal (RFC 7265). */
export type Property = [name: string, Record<string, string | undefined>, string, ...unknown[]];

export interface Component {
  name: string;
  properties: Property[];
  children: Component[];
  /** The properties whose lines could not be read. */
  damaged: string[];
  valueCount: number;
}

const NOT_A_CALENDAR = 'This file is not a calendar. Pick an .ics file.';
const EMPTY_FILE = 'This file is empty. Download it again.';
const ZIPPED =
  'This file is a zip archive, not a calendar. Unzip it, and pick the .ics file inside.';
const TOO_COMPLEX = 'An event in this calendar is too large to read. Export the calendar again.';
const READ_PROPERTIES = new Set([
  ...['uid', 'sequence', 'status', 'method', 'summary', 'description', 'location', 'geo'],
  ...['dtstart', 'dtend', 'duration', 'rrule', 'rdate', 'exdate', 'recurrence-id'],
  ...['tzid', 'tzoffsetfrom', 'tzoffsetto', EXTRAS_PROPERTY],
]);
/** Several times the longest text that is kept. On longer lines ical.js takes quadratic time. */
const MAX_LINE_LENGTH = 50_000;

/**
 * The file's calendars. Lines are parsed one by one, because ical.js would refuse the whole file
 * for one stray line, and hold the server for as long as a large one takes.
 */
export async function parseCalendars(
  bytes: Buffer,
  budget: WorkBudget
): Promise<{ calendars: Component[]; isWhole: boolean }> {
  if (bytes.length === 0) throw new ApiError('invalid', EMPTY_FILE);
  const root = newComponent('');
  const open = [root];
  for (const [line, word = ''] of unfoldedText(bytes).matchAll(/^([\w-]+)[:;][^\r\n]*/gm)) {
    const name = word.toLowerCase();
    const current = open.at(-1) ?? root;
    if (name === 'begin') open.push(begin(line, current));
    else if (name === 'end') open.pop();
    else if (READ_PROPERTIES.has(name)) addProperty(current, name, line);
    if (open.length > LIMITS.calendarNesting || current.valueCount > LIMITS.calendarEventValues) {
      throw new ApiError('too_large', TOO_COMPLEX);
    }
    await budget.yieldIfDue();
  }

  const calendars = childrenOf([root], 'vcalendar');
  if (calendars.length === 0) {
    throw new ApiError(
      'invalid',
      bytes.toString('latin1', 0, 2) === 'PK' ? ZIPPED : NOT_A_CALENDAR
    );
  }
  for (const unfinished of open) unfinished.damaged.push('end');
  return { calendars, isWhole: open.length <= 1 };
}

export function childrenOf(parents: readonly Component[], name: string): Component[] {
  return parents.flatMap(({ children }) => children.filter((child) => child.name === name));
}

export function propertiesOf({ properties }: Component, name: string): Property[] {
  return properties.filter(([each]) => each === name);
}

export function getPropertyValue({ properties }: Component, name: string): unknown {
  return properties.find(([each]) => each === name)?.[3];
}

export function getPropertyText(component: Component, name: string): string {
  return String(getPropertyValue(component, name) ?? '').trim();
}

/** A fold can fall inside a letter's bytes, so lines are joined before they are decoded. */
function unfoldedText(bytes: Buffer): string {
  const joined = bytes
    .toString('latin1')
    .trimStart()
    .replace(/(\r\n?|\n)[ \t]/g, '');
  return new TextDecoder().decode(Buffer.from(joined, 'latin1'));
}

function newComponent(name: string): Component {
  return { name, properties: [], children: [], damaged: [], valueCount: 0 };
}

function begin(line: string, parent: Component): Component {
  const component = newComponent(line.slice('begin:'.length).trim().toLowerCase());
  parent.children.push(component);
  return component;
}

function addProperty(component: Component, name: string, line: string): void {
  try {
    const property: Property = ICAL.parse.property(line.slice(0, MAX_LINE_LENGTH).trimEnd());
    const [, , , ...values] = property;
    component.properties.push(property);
    component.valueCount += values.length;
  } catch {
    component.damaged.push(name);
  }
}

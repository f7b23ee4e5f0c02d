import { nameForType } from '@dayfarer/core/files';
import { isTripPart, type Attachment, type Kind, type Trip } from '@dayfarer/core/records';
import { compareText } from '@dayfarer/core/text';
import type { Services } from '../../services';
import { readUserWithProgress } from '../accounts';
import { readTripCalendar } from '../calendars';
import { listRecords, listTrips, readRecordPages } from '../records';
import { createUniqueNameGenerator } from './entryNames';
import type { Entry } from './zip';

const FORMAT_VERSION = 1;

/** Every kind but those with an entry of their own, so that a new kind cannot be forgotten. */
const LIST_NAMES: Record<Exclude<Kind, 'user' | 'trip' | 'attachment'>, string> = {
  task: 'tasks',
  subtask: 'subtasks',
  routine: 'routines',
  traveller: 'travellers',
  destination: 'destinations',
  lodging: 'lodging',
  itineraryItem: 'itinerary',
  packingItem: 'packing',
  climateNote: 'climate',
  expense: 'expenses',
  settlement: 'payments',
  journalEntry: 'journal',
};
const LISTS = Object.entries(LIST_NAMES) as [Kind, string][];

/** All that a user has, in the trips that they joined too. */
export async function* accountEntries(services: Services, userId: string): AsyncGenerator<Entry> {
  const about = { formatVersion: FORMAT_VERSION, exportedAt: services.clock().toISOString() };
  const account = await readUserWithProgress(services, userId);
  yield { path: 'account.json', content: jsonOf({ ...about, ...account }) };
  for (const [kind, name] of LISTS.filter(([each]) => !isTripPart(each))) {
    yield { path: `${name}.json`, content: jsonList(services, kind, userId) };
  }

  const nameFolder = createUniqueNameGenerator();
  const trips = await listTrips(services.stores, userId);
  for (const trip of trips.sort((a, b) => compareText(a.createdAt, b.createdAt))) {
    const folder = nameFolder(`${trip.startDate} ${trip.name}`);
    for await (const entry of tripEntries(services, trip)) {
      yield { ...entry, path: `trips/${folder}/${entry.path}` };
    }
  }
}

async function* tripEntries(services: Services, trip: Trip): AsyncGenerator<Entry> {
  yield { path: 'trip.json', content: jsonOf(trip) };
  yield { path: 'calendar.ics', content: await readTripCalendar(services.stores, trip) };
  for (const [kind, name] of LISTS.filter(([each]) => isTripPart(each))) {
    yield { path: `${name}.json`, content: jsonList(services, kind, trip.id) };
  }
  yield* fileEntries(services, trip);
}

async function* fileEntries({ stores, files }: Services, trip: Trip): AsyncGenerator<Entry> {
  const nameFile = createUniqueNameGenerator();
  const listed: (Attachment & { file: string | null })[] = [];
  for (const attachment of await listRecords(stores, 'attachment', trip.id)) {
    const { remotePath, fileName, mime } = attachment;
    const stored = remotePath === null ? null : await files.get(remotePath);
    const path = stored && `files/${nameFile(nameForType(fileName, mime))}`;
    if (stored && path) yield { path, content: stored.stream, isCompressed: true };
    listed.push({ ...attachment, file: path });
  }
  yield { path: 'attachments.json', content: jsonOf(listed) };
}

async function* jsonList(
  { stores }: Services,
  kind: Kind,
  scopeId: string
): AsyncGenerator<string> {
  let opening = '[\n';
  for await (const page of readRecordPages(stores, kind, scopeId)) {
    // Widened because the union of all kinds exceeds tsc's complexity limit in `filter`.
    const records: readonly { deleted: boolean }[] = page;
    // A removed companion's name is still needed for the expenses that point to them.
    const kept = records.filter(({ deleted }) => !deleted || kind === 'traveller');
    if (kept.length === 0) continue;
    yield opening + jsonOf(kept).slice('[\n'.length, -'\n]\n'.length);
    opening = ',\n';
  }
  yield opening === ',\n' ? '\n]\n' : '[]\n';
}

function jsonOf(value: object): string {
  return `${JSON.stringify(value, null, 2)}\n`;
}

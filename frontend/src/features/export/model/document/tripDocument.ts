import { dayCount } from '@dayfarer/core/dates';
import { countOf } from '@dayfarer/core/text';
import { formatDate } from '@/shared/format/dates';
import { tripColor } from '@/shared/theme/tripColor';
import type { TripRecords } from '../tripRecords';
import { renderDetails } from './elements';
import { safeHtml } from './html';
import { renderItinerary } from './itinerary';
import { renderExpenses, renderJournal, renderPacking } from './lists';
import { renderStyles } from './styles';

const SECTIONS = [
  { name: 'itinerary', label: 'Itinerary and lodging', render: renderItinerary },
  { name: 'packing', label: 'Packing list', render: renderPacking },
  { name: 'expenses', label: 'Expenses', render: renderExpenses },
  { name: 'journal', label: 'Journal', render: renderJournal },
] as const;

type Section = (typeof SECTIONS)[number];
export type SectionName = Section['name'];

/** The itinerary, and every other section that has at least one record. */
export function listSections(records: TripRecords): Section[] {
  return SECTIONS.filter(({ name }) => name === 'itinerary' || records[name].length > 0);
}

/** A self-contained HTML document. Its content security policy blocks scripts and requests. */
export function renderTripDocument(
  records: TripRecords,
  sectionNames: readonly SectionName[]
): string {
  const { trip, destinations } = records;
  const dates = [...new Set([trip.startDate, trip.endDate])];
  const placeNames = [...new Set(destinations.map(({ name }) => name))];
  const subtitle = renderDetails(
    dates.map((date) => formatDate(date, 'shortWithYear')).join(' – '),
    countOf(dayCount(trip), 'day'),
    placeNames.join(', ')
  );
  const sections = listSections(records).filter(({ name }) => sectionNames.includes(name));

  return safeHtml`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
        <title>${trip.name}</title>
        ${renderStyles(tripColor(trip.colorIndex).base)}
      </head>
      <body>
        <header><h1>${trip.name}</h1>${subtitle}</header>
        ${sections.map(({ render }) => render(records))}
      </body>
    </html>`.source;
}

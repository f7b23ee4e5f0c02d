import { datesIn, daysBetween, isWithin } from '@dayfarer/core/dates';
import type { ItineraryItem, Lodging } from '@dayfarer/core/records';
import { countOf } from '@dayfarer/core/text';
import {
  arrivalDayMark,
  findDestinationByDate,
  listOvernightArrivals,
  lodgingForNight,
  staysOf,
  stopsOn,
} from '@dayfarer/core/trips';
import { formatDate, formatDateRange } from '@/shared/format/dates';
import { formatDuration, formatTime } from '@/shared/format/times';
import { routeOf } from '@/shared/stops/rides';
import type { TripRecords } from '../tripRecords';
import { renderDayHeading, renderDetails, renderRow } from './elements';
import { safeHtml, type HtmlContent, type SafeHtml } from './html';

export function renderItinerary({ trip, destinations, lodgings, items }: TripRecords): HtmlContent {
  const stays = staysOf(trip, destinations);
  const days = datesIn(trip).map((date) => {
    const itemRows = [
      ...listOvernightArrivals(items, date).map(renderArrival),
      ...stopsOn(items, date).map((item) => renderItem(item)),
    ];
    const lodging = lodgingForNight(lodgings, date);
    return [
      renderDayHeading(trip, date, findDestinationByDate(stays, date)?.name),
      itemRows.length > 0 ? itemRows : renderRow('', renderDetails('Nothing planned')),
      lodging && renderRow(renderDetails('Night'), renderDetails(lodging.name)),
    ];
  });
  const unscheduledRows = items
    .filter(({ dayDate }) => !isWithin(dayDate, trip))
    .map((item) => renderItem(item, item.dayDate && formatDate(item.dayDate)));

  return [
    lodgings.length > 0 && safeHtml`<h2>Lodging</h2>${lodgings.map(renderLodging)}`,
    safeHtml`<h2>Itinerary</h2>${days}`,
    unscheduledRows.length > 0 && safeHtml`<h3>Unscheduled</h3>${unscheduledRows}`,
  ];
}

function renderLodging({ name, address, checkIn, checkOut, confirmationCode }: Lodging): SafeHtml {
  const nightsLabel = countOf(daysBetween(checkIn, checkOut), 'night');
  return renderRow(
    formatDateRange({ startDate: checkIn, endDate: checkOut }),
    safeHtml`<b>${name}</b>${renderDetails(address, nightsLabel)}`,
    renderCode(confirmationCode)
  );
}

function renderItem(item: ItineraryItem, dateLabel?: string | null): SafeHtml {
  const { time, title, placeName, durationMin, note } = item;
  const isPlaceInTitle = placeName !== null && title.includes(placeName);
  const location = routeOf(item) ?? (isPlaceInTitle ? null : placeName);
  const duration = durationMin ? formatDuration(durationMin) : null;
  return renderRow(
    time && safeHtml`<b>${formatTime(time)}</b>`,
    [
      safeHtml`<b>${title}</b>`,
      renderDetails(dateLabel, location, formatArrival(item), duration),
      renderDetails(note),
    ],
    renderCode(item.confirmationCode)
  );
}

function renderArrival({ arrivalTime, title, toName }: ItineraryItem): SafeHtml {
  return renderRow(
    arrivalTime && safeHtml`<b>${formatTime(arrivalTime)}</b>`,
    safeHtml`<b>Arrival</b>${renderDetails(toName, title)}`
  );
}

function formatArrival(item: ItineraryItem): string | null {
  const { ride, arrivalDate, arrivalTime } = item;
  const label = ride ? 'Arrives' : 'Until';
  const dayOffset = arrivalDayMark(item);
  if (arrivalTime) return [label, formatTime(arrivalTime), dayOffset].filter(Boolean).join(' ');
  return arrivalDate && dayOffset ? `${label} ${formatDate(arrivalDate)}` : null;
}

function renderCode(confirmationCode: string): HtmlContent {
  return confirmationCode && safeHtml`<code>${confirmationCode}</code>`;
}

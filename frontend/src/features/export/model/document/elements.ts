import { isWithin, type CalendarDate, type DateRange } from '@dayfarer/core/dates';
import { dayNumberOf } from '@dayfarer/core/trips';
import { formatDate } from '@/shared/format/dates';
import { joinFacts } from '@/shared/format/joinFacts';
import { safeHtml, type HtmlContent, type SafeHtml } from './html';

export function renderRow(lead: HtmlContent, main: HtmlContent, end?: HtmlContent): SafeHtml {
  return safeHtml`<div class="row">
    <div class="lead">${lead}</div><div class="main">${main}</div><div class="end">${end}</div>
  </div>`;
}

/** A line of secondary text from the non-empty `parts`. */
export function renderDetails(...parts: (string | false | null | undefined)[]): HtmlContent {
  const line = joinFacts(parts);
  return line && safeHtml`<p class="quiet multiline" dir="auto">${line}</p>`;
}

export function renderDayHeading(
  trip: DateRange,
  date: CalendarDate,
  placeName?: string
): SafeHtml {
  if (!isWithin(date, trip)) return safeHtml`<h3>${formatDate(date, 'longWithYear')}</h3>`;
  const subtitle = joinFacts([formatDate(date, 'long'), placeName]);
  return safeHtml`<h3>Day ${dayNumberOf(trip, date)} <span class="quiet">${subtitle}</span></h3>`;
}

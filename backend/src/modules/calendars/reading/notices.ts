import { countOf } from '@dayfarer/core/text';

/** All that a file holds and the preview does not show as it was. */
export interface Omissions {
  isWhole: boolean;
  unreadable: number;
  cancelled: number;
  cutSeries: number;
  /** Repeating events that never fall within the trip. */
  absentSeries: number;
  farFromTrip: number;
  overLimit: boolean;
  shortened: number;
  garbled: boolean;
  ambiguousCheckOutCount: number;
}

export function noticesOf(omissions: Omissions, shownCount: number): string[] {
  const { unreadable, cancelled, cutSeries, shortened } = omissions;
  const outside = omissions.farFromTrip + omissions.absentSeries;
  const notices = [
    !omissions.isWhole && 'The file ends early, so events may be missing. Download it again.',
    unreadable > 0 && `Left out ${countOf(unreadable, 'event')} whose date could not be read.`,
    cancelled > 0 && `Left out ${countOf(cancelled, 'cancelled event')}.`,
    outside > 0 && `Left out ${countOf(outside, 'event')} not near the trip’s dates.`,
    omissions.overLimit && `The file holds more events than the ${shownCount} shown.`,
    cutSeries > 0 && `Not every repeat of ${countOf(cutSeries, 'event')} is shown.`,
    shortened > 0 && `Shortened very long text in ${countOf(shortened, 'event')}.`,
    omissions.garbled && 'Some letters show as �, because the file was not saved as UTF-8.',
    omissions.ambiguousCheckOutCount > 0 &&
      'Compare the check-out date with your booking: some hotels’ files end a day early.',
  ];
  return notices.filter((notice) => notice !== false);
}

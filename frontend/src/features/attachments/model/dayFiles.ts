import { isWithin, type CalendarDate } from '@dayfarer/core/dates';
import { byOrder } from '@dayfarer/core/order';
import type { Attachment, Trip } from '@dayfarer/core/records';
import { compareText } from '@dayfarer/core/text';
import { useMemo } from 'react';
import { useFileUri } from '@/shared/files';
import { usePlans } from '@/shared/sync';

function byDay(a: Attachment, b: Attachment): number {
  return compareText(a.dayDate, b.dayDate) || byOrder(a, b);
}

/** One day's photos or documents. With no date, those outside the trip's dates. */
export function useDayFiles(
  trip: Trip,
  date: CalendarDate | null,
  kind: Attachment['kind']
): Attachment[] {
  const attachments = usePlans((plans) => plans.inTrip('attachment', trip.id));
  return useMemo(
    () =>
      attachments
        .filter((file) => file.kind === kind)
        .filter(({ dayDate }) => (date ? dayDate === date : !isWithin(dayDate, trip)))
        .sort(byDay),
    [attachments, trip, date, kind]
  );
}

/** The URI of the photo that was added first, so that the cover stays as more arrive. */
export function useCoverPhoto(tripId: string): string | undefined {
  const attachments = usePlans((plans) => plans.inTrip('attachment', tripId));
  const first = useMemo(
    () => attachments.filter(({ kind }) => kind === 'photo').sort(byOrder)[0],
    [attachments]
  );
  return useFileUri(first);
}

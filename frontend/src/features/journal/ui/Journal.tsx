import type { CalendarDate } from '@dayfarer/core/dates';
import type { Trip } from '@dayfarer/core/records';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { usePlans } from '@/shared/sync';
import { ScreenList } from '@/shared/ui/ScreenList';
import { dayPages, indexOfDate, journalPages, type JournalPage } from '../model/pages';
import { PageCard, type PageCardProps } from './PageCard';

interface JournalProps extends Omit<PageCardProps, 'page'> {
  trip: Trip;
  /** The day to open at. */
  firstDate?: CalendarDate;
}

export function Journal({ trip, firstDate, ...card }: JournalProps): ReactNode {
  const entries = usePlans((plans) => plans.inTrip('journalEntry', trip.id));
  const destinations = usePlans((plans) => plans.inTrip('destination', trip.id));
  const days = useMemo(() => dayPages(trip, destinations), [trip, destinations]);
  const pages = useMemo(() => journalPages(trip, days, entries), [trip, days, entries]);
  const [firstIndex] = useState(() => indexOfDate(pages, firstDate));

  const list = useRef<FlashListRef<JournalPage>>(null);
  const generatedIds = entries.flatMap(({ generatedTextId }) => generatedTextId ?? []);
  const seenIds = useRef(generatedIds);
  useEffect(() => {
    const hasNewSummary = generatedIds.some((id) => !seenIds.current.includes(id));
    if (hasNewSummary) list.current?.scrollToTop({ animated: false });
    seenIds.current = generatedIds;
  });

  return (
    <ScreenList
      ref={list}
      testID="journal-trip-list"
      data={pages}
      initialIndex={firstIndex}
      keyExtractor={({ entryKey }) => entryKey.id}
      renderItem={({ item }) => <PageCard page={item} {...card} />}
    />
  );
}

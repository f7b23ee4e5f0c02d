import { dayNumberOf, findDestinationByDate } from '@dayfarer/core/trips';
import { useState, type ReactElement, type ReactNode } from 'react';
import { formatDate } from '@/shared/format/dates';
import { joinFacts } from '@/shared/format/joinFacts';
import { formatTime } from '@/shared/format/times';
import { CardRow } from '@/shared/ui/CardRow';
import { DayHeading } from '@/shared/ui/DayHeading';
import { PickerSheet } from '@/shared/ui/PickerSheet';
import { ScreenList } from '@/shared/ui/ScreenList';
import { SectionHeading } from '@/shared/ui/SectionHeading';
import { Text } from '@/shared/ui/Text';
import type { ItemEntry } from '../model/entries';
import type { PreviewRow } from '../model/previewRows';
import type { ZoneChoice, ZoneContext } from '../model/timeZones';
import type { Preview } from '../model/usePreview';
import { EntryRow } from './EntryRow';
import { getEndpointLabel } from './entryText';

interface PreviewListProps {
  preview: Preview;
  context: ZoneContext;
  header: ReactElement;
}

export function PreviewList({ preview, context, header }: PreviewListProps): ReactNode {
  const [zoneSheet, setZoneSheet] = useState<{ entry: ItemEntry; choice: ZoneChoice } | null>(null);

  function renderRow({ item: row }: { item: PreviewRow }): ReactElement {
    if (row.type === 'outsideTrip') {
      return (
        <>
          <SectionHeading title="Outside the trip’s dates" />
          <Text variant="secondary" className="-mt-1 pb-2">
            Any that you tick go under Unscheduled.
          </Text>
        </>
      );
    }
    if (row.type === 'day') {
      const subtitleParts = [
        formatDate(row.date),
        findDestinationByDate(context.stays, row.date)?.name,
      ];
      const title = `Day ${dayNumberOf(context.trip, row.date)}`;
      return <DayHeading title={title} subtitle={joinFacts(subtitleParts)} />;
    }
    return (
      <CardRow first={row.isFirst} last={row.isLast}>
        <EntryRow
          entry={row.entry}
          tripStart={context.trip.startDate}
          isSelected={preview.selectedEntries.has(row.entry)}
          onSelect={(isSelected) => preview.setSelected([row.entry], isSelected)}
          onOpenZoneSheet={(entry, choice) => setZoneSheet({ entry, choice })}
        />
      </CardRow>
    );
  }

  return (
    <>
      <ScreenList
        data={preview.rows}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        ListHeaderComponent={header}
        renderItem={renderRow}
      />
      {zoneSheet && (
        <PickerSheet
          title={`${getEndpointLabel(zoneSheet.entry, zoneSheet.choice.endpoint)} in which time zone?`}
          options={zoneSheet.choice.options.map(({ tz, label, date, time }) => ({
            value: tz,
            label,
            detail: `${formatDate(date, 'short')}, ${formatTime(time)}`,
          }))}
          value={zoneSheet.choice.selected.tz}
          onChange={(tz) => preview.setZone(zoneSheet.entry, zoneSheet.choice.endpoint, tz)}
          onClose={() => setZoneSheet(null)}
        />
      )}
    </>
  );
}

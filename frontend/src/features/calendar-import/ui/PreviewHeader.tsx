import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '@/shared/ui/Banner';
import { Card } from '@/shared/ui/Card';
import { IconButton } from '@/shared/ui/IconButton';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import { PickerSheet } from '@/shared/ui/PickerSheet';
import type { ImportEntry } from '../model/entries';
import { getZoneLabel, listTimeZones, type ZoneContext } from '../model/timeZones';
import { formatSummary } from './entryText';

interface PreviewHeaderProps {
  fileNames: string;
  entries: readonly ImportEntry[];
  notices: readonly string[];
  context: ZoneContext;
  onPickFiles: () => void;
  onSetAllZones: (tz: string) => void;
}

export function PreviewHeader(props: PreviewHeaderProps): ReactNode {
  const { fileNames, entries, notices, context, onPickFiles, onSetAllZones } = props;
  const [isZoneSheetOpen, setIsZoneSheetOpen] = useState(false);
  const utcEntryCount = entries.filter(hasZoneChoice).length;
  const zoneOptions = listTimeZones(context).map((tz) => ({
    value: tz,
    label: getZoneLabel(tz, context) ?? tz,
  }));
  const setAllAction = { label: 'Set all', onPress: () => setIsZoneSheetOpen(true) };

  return (
    <View className="gap-2">
      <Card divided>
        <ListRow
          strong
          title={fileNames}
          subtitle={formatSummary(entries)}
          leading={<IconTile icon="calendar-import" tint="brand" />}
          endControl={
            <IconButton
              icon="folder-open-outline"
              tone="quiet"
              label="Choose another file"
              onPress={onPickFiles}
            />
          }
        />
      </Card>
      {utcEntryCount > 0 && (
        <Banner
          tint="warn"
          icon="web-clock"
          message="Some times don’t say where they happen. Check the time zone under each."
          action={utcEntryCount > 1 && zoneOptions.length > 1 ? setAllAction : undefined}
        />
      )}
      {notices.length > 0 && <Banner message={notices.join(' ')} />}
      {isZoneSheetOpen && (
        <PickerSheet
          title="Time zone for all"
          options={zoneOptions}
          value=""
          onChange={onSetAllZones}
          onClose={() => setIsZoneSheetOpen(false)}
        />
      )}
    </View>
  );
}

function hasZoneChoice(entry: ImportEntry): boolean {
  return (
    entry.kind === 'itineraryItem' && entry.status !== 'duplicate' && entry.zoneChoices.length > 0
  );
}

import type { CalendarDate } from '@dayfarer/core/dates';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RIDE_ICONS } from '@/shared/stops/rides';
import { Checkbox } from '@/shared/ui/Checkbox';
import { Chip } from '@/shared/ui/Chip';
import { ChipRow } from '@/shared/ui/ChipRow';
import { Icon, type IconName } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import type { ImportEntry, ItemEntry } from '../model/entries';
import type { Endpoint, ZoneChoice } from '../model/timeZones';
import {
  formatDetails,
  formatRescheduleHint,
  formatSchedule,
  getEndpointLabel,
  getEntryTitle,
} from './entryText';

interface EntryRowProps {
  entry: ImportEntry;
  tripStart: CalendarDate;
  isSelected: boolean;
  onSelect: (isSelected: boolean) => void;
  onOpenZoneSheet: (entry: ItemEntry, choice: ZoneChoice) => void;
}

export function EntryRow(props: EntryRowProps): ReactNode {
  const { entry, tripStart, isSelected, onSelect, onOpenZoneSheet } = props;
  const isDuplicate = entry.status === 'duplicate';
  const icon = getEntryIcon(entry);
  const title = getEntryTitle(entry);
  const schedule = formatSchedule(entry, tripStart);
  const details = formatDetails(entry);
  const rescheduleHint = formatRescheduleHint(entry, tripStart);

  return (
    <View testID="import-preview-row" className="flex-row items-start gap-0.5 pl-1 pr-3.5">
      {isDuplicate ? (
        <View className="h-11 w-11 items-center justify-center">
          <Icon name="check" tone="good" />
        </View>
      ) : (
        <Checkbox label={`${title}, ${schedule}`} checked={isSelected} onChange={onSelect} />
      )}
      <View className="flex-1 py-3">
        <Text weight="semibold" tone={isDuplicate ? 'quiet' : 'text'} numberOfLines={3}>
          {icon && <Icon name={icon} size={16} tone={isDuplicate ? 'quiet' : 'brandText'} />}
          {icon && ' '}
          {title}
        </Text>
        {isDuplicate ? (
          <Text variant="secondary" tone="good">
            Already in the trip
          </Text>
        ) : (
          <>
            <Text variant="secondary" tone="text">
              {schedule}
            </Text>
            {details !== '' && (
              <Text variant="secondary" numberOfLines={3}>
                {details}
              </Text>
            )}
            {rescheduleHint && (
              <Text variant="secondary" tone="warn">
                {rescheduleHint}
              </Text>
            )}
            {entry.kind === 'itineraryItem' && entry.zoneChoices.length > 0 && (
              <ZoneChips entry={entry} onOpenZoneSheet={onOpenZoneSheet} />
            )}
          </>
        )}
      </View>
    </View>
  );
}

type ZoneChipsProps = Pick<EntryRowProps, 'onOpenZoneSheet'> & { entry: ItemEntry };

function ZoneChips({ entry, onOpenZoneSheet }: ZoneChipsProps): ReactNode {
  return (
    <ChipRow className="pt-2">
      {entry.zoneChoices.map((choice) => (
        <Chip
          key={choice.endpoint}
          icon={getEndpointIcon(entry, choice.endpoint)}
          label={`${choice.selected.label} time`}
          aria-label={`${getEndpointLabel(entry, choice.endpoint)} in ${choice.selected.label} time`}
          onPress={() => onOpenZoneSheet(entry, choice)}
        />
      ))}
    </ChipRow>
  );
}

function getEndpointIcon({ fields }: ItemEntry, endpoint: Endpoint): IconName {
  if (fields.ride === 'flight')
    return endpoint === 'start' ? 'airplane-takeoff' : 'airplane-landing';
  return endpoint === 'start' ? 'clock-outline' : 'flag-checkered';
}

function getEntryIcon(entry: ImportEntry): IconName | null {
  if (entry.kind === 'lodging') return 'bed-outline';
  return entry.fields.ride && RIDE_ICONS[entry.fields.ride];
}

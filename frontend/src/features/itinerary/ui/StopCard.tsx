import type { ItineraryItem } from '@dayfarer/core/records';
import { arrivalDayMark } from '@dayfarer/core/trips';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDate } from '@/shared/format/dates';
import { joinFacts } from '@/shared/format/joinFacts';
import { formatRoughAmount } from '@/shared/format/money';
import { formatDuration, formatTime } from '@/shared/format/times';
import { RIDE_ICONS, routeOf } from '@/shared/stops/rides';
import { useTimeColumnWidth } from '@/shared/stops/useTimeColumnWidth';
import { useIsLargeText } from '@/shared/theme/largeText';
import { Card } from '@/shared/ui/Card';
import { classes } from '@/shared/ui/classes';
import { CopyChip } from '@/shared/ui/CopyChip';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import type { Timing } from '../model/rows';

interface StopCardProps {
  item: ItineraryItem;
  timing: Timing;
  /** Under Unscheduled, where no heading gives it. */
  showsDate?: boolean;
  onPress?: () => void;
  /** A card with none cannot be edited or opened, so it shows its whole text. */
  handle?: ReactNode;
}

export function StopCard({ item, timing, showsDate, onPress, handle }: StopCardProps): ReactNode {
  const columnWidth = useTimeColumnWidth();
  const isLargeText = useIsLargeText();
  const timeWidth = timing === 'untimed' ? 0 : columnWidth;
  const layout = classes(
    'min-h-[54px] flex-1 py-2.5 pl-3.5',
    !isLargeText && 'flex-row items-center',
    !handle && 'pr-3.5'
  );
  const content = (
    <>
      <View style={{ width: timeWidth }}>
        {item.time && (
          <Text variant="label" tone={timing === 'early' ? 'warn' : 'text'}>
            {formatTime(item.time)}
          </Text>
        )}
        {!item.time && timing === 'timed' && !isLargeText && <View className="h-px w-3 bg-edge" />}
      </View>
      <StopText item={item} timing={timing} showsDate={showsDate} lines={handle ? 2 : undefined} />
    </>
  );

  return (
    <Card>
      <View className="flex-row">
        {onPress ? (
          <Touchable onPress={onPress} className={classes('rounded-card', layout)}>
            {content}
          </Touchable>
        ) : (
          <View className={layout}>{content}</View>
        )}
        {handle}
      </View>
      {item.confirmationCode !== '' && (
        <View
          className="-mt-2 flex-row px-3.5 pb-1.5"
          style={{ marginLeft: isLargeText ? 0 : timeWidth }}
        >
          <CopyChip code={item.confirmationCode} />
        </View>
      )}
    </Card>
  );
}

type StopTextProps = Pick<StopCardProps, 'item' | 'timing' | 'showsDate'> & {
  lines: number | undefined;
};

function StopText({ item, timing, showsDate, lines }: StopTextProps): ReactNode {
  const date = showsDate && item.dayDate && formatDate(item.dayDate);
  const facts = joinFacts([date, ...factsOf(item)]);
  const dayMark = arrivalDayMark(item);
  return (
    <View className="shrink grow">
      <Text weight="semibold" numberOfLines={lines}>
        {item.ride && <Icon name={RIDE_ICONS[item.ride]} size={16} tone="brandText" />}
        {item.ride && ' '}
        {item.title}
      </Text>
      {facts !== '' && (
        <Text variant="secondary" numberOfLines={lines}>
          {item.source === 'ai' && <Icon name="creation" size={13} tone="brand" />}
          {item.source === 'ai' && ' '}
          {facts}
        </Text>
      )}
      {!!(item.arrivalTime ?? dayMark) && (
        <Text variant="secondary">
          {item.ride ? 'Arrives ' : 'Until '}
          {item.arrivalTime && `${formatTime(item.arrivalTime)} `}
          <Text variant="label" tone="warn">
            {dayMark}
          </Text>
        </Text>
      )}
      {item.note !== '' && (
        <Text variant="secondary" numberOfLines={lines}>
          {item.note}
        </Text>
      )}
      {timing === 'early' && (
        <Text variant="secondary" tone="warn">
          Earlier than the stop above
        </Text>
      )}
    </View>
  );
}

function factsOf(item: ItineraryItem): (string | false | null)[] {
  const { title, placeName, durationMin, estimatedCost, estimatedCurrency } = item;
  const isPriced = !!estimatedCost && !!estimatedCurrency && Number(estimatedCost) > 0;
  return [
    item.source === 'ai' && 'Suggested',
    routeOf(item) ?? (placeName !== null && !title.includes(placeName) && placeName),
    !!durationMin && formatDuration(durationMin),
    isPriced && `about ${formatRoughAmount(estimatedCost, estimatedCurrency)}`,
  ];
}

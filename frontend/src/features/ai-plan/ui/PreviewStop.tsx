import type { SuggestedStop } from '@dayfarer/core/api';
import type { ClockTime } from '@dayfarer/core/dates';
import { signOf } from '@dayfarer/core/money';
import type { ItineraryItem } from '@dayfarer/core/records';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatRoughAmount } from '@/shared/format/money';
import { formatDuration, formatTime } from '@/shared/format/times';
import { useTimeColumnWidth } from '@/shared/stops/useTimeColumnWidth';
import { useIsLargeText } from '@/shared/theme/largeText';
import { Card } from '@/shared/ui/Card';
import { factsLine } from '@/shared/ui/factsLine';
import { IconButton } from '@/shared/ui/IconButton';
import { ListRow } from '@/shared/ui/ListRow';
import { Pill } from '@/shared/ui/Pill';
import { Text } from '@/shared/ui/Text';
import { withRemoved, withSwap, type Choose } from '../model/choices';

interface SuggestedCardProps {
  stop: SuggestedStop;
  position: number;
  canSwap: boolean;
  /** Its number in the day's sketch. */
  marker: number | null;
  currency: string;
  onChoose: Choose;
}

/** A tap shows the stop's note: the way there, and tips. */
export const SuggestedCard = memo(function SuggestedCard(props: SuggestedCardProps): ReactNode {
  const { stop, position, canSwap, marker, currency, onChoose } = props;
  // The list recycles this card, so the state names the stop that it is about.
  const [expandedPosition, setExpandedPosition] = useState<number | null>(null);
  const isOpen = expandedPosition === position && stop.note !== '';
  return (
    <Card testID="ai-plan-stop">
      <ListRow
        strong
        title={stop.title}
        subtitle={factsOf(stop, currency)}
        stacksLeading
        leading={<TimeAndMarker time={stop.time} marker={marker} />}
        onPress={stop.note ? () => setExpandedPosition(isOpen ? null : position) : undefined}
        endControl={
          <>
            {canSwap && (
              <IconButton
                icon="swap-horizontal"
                size={22}
                tone="quiet"
                label={`Swap ${stop.title}`}
                onPress={() => onChoose((choices) => withSwap(choices, position))}
              />
            )}
            <IconButton
              icon="close"
              size={22}
              tone="quiet"
              label={`Remove ${stop.title}`}
              onPress={() => onChoose((choices) => withRemoved(choices, [position], true))}
            />
          </>
        }
      />
      {isOpen && (
        <Text variant="secondary" className="border-t border-line px-3.5 py-2.5">
          {stop.note}
        </Text>
      )}
    </Card>
  );
});

export function KeptCard({
  stop,
  marker,
}: {
  stop: ItineraryItem;
  marker: number | null;
}): ReactNode {
  return (
    <Card>
      <ListRow
        strong
        title={stop.title}
        subtitle="Already in your plan"
        stacksLeading
        leading={<TimeAndMarker time={stop.time} marker={marker} />}
        trailing={<Pill icon="lock-outline" label="Kept" />}
      />
    </Card>
  );
}

function TimeAndMarker(props: { time: ClockTime | null; marker: number | null }): ReactNode {
  const { time, marker } = props;
  const width = useTimeColumnWidth();
  const isLargeText = useIsLargeText();
  return (
    <View
      className={isLargeText ? 'flex-row items-center gap-2' : '-mr-3 items-start gap-0.5'}
      style={isLargeText ? undefined : { width }}
    >
      {time && <Text variant="label">{formatTime(time)}</Text>}
      {marker !== null && (
        <View
          aria-hidden
          className="min-w-[18px] items-center rounded-full bg-brand-wash px-1 py-0.5"
        >
          <Text variant="tab" weight="bold" tone="brandText">
            {marker}
          </Text>
        </View>
      )}
    </View>
  );
}

function factsOf(stop: SuggestedStop, currency: string): ReactNode {
  const { unverified, outing, estimatedCost } = stop;
  const startsOuting = outing?.title === stop.title;
  const label = startsOuting ? 'Whole visit' : stop.label;
  const { durationMin } = startsOuting ? outing : stop;
  return factsLine([
    unverified && { text: 'Unverified', icon: 'help-circle-outline', tone: 'warn' },
    label !== null && { text: label },
    durationMin > 0 && { text: formatDuration(durationMin) },
    signOf(estimatedCost) > 0 && { text: `about ${formatRoughAmount(estimatedCost, currency)}` },
    outing !== undefined && !startsOuting && { text: 'included' },
  ]);
}

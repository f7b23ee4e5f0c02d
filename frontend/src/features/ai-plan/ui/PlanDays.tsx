import { signOf } from '@dayfarer/core/money';
import { countOf } from '@dayfarer/core/text';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatDate } from '@/shared/format/dates';
import { joinFacts } from '@/shared/format/joinFacts';
import { formatRoughAmount } from '@/shared/format/money';
import { DayHeading } from '@/shared/ui/DayHeading';
import { StopConnector } from '@/shared/ui/StopConnector';
import { ScreenList } from '@/shared/ui/ScreenList';
import { Text } from '@/shared/ui/Text';
import { TextLink } from '@/shared/ui/TextLink';
import { withRemoved, type Choose } from '../model/choices';
import type { Draft, DraftDay } from '../model/draft';
import { previewRows, type PreviewRow } from '../model/previewRows';
import { KeptCard, SuggestedCard } from './PreviewStop';
import { RouteSketch } from './RouteSketch';

interface RowContext {
  currency: string;
  onChoose: Choose;
}

type RowProps<Type> = RowContext & { row: Extract<PreviewRow, { type: Type }> };

interface PlanDaysProps extends RowContext {
  draft: Draft;
  header: ReactElement;
}

export function PlanDays({ draft, header, ...context }: PlanDaysProps): ReactNode {
  const rows = useMemo(() => previewRows(draft), [draft]);

  function renderItem({ item: row }: { item: PreviewRow }): ReactElement {
    switch (row.type) {
      case 'heading':
        return <Heading row={row} {...context} />;
      case 'sketch':
        return <RouteSketch route={row.route} />;
      case 'stop':
        return <Stop row={row} {...context} />;
      case 'foot':
        return <Foot day={row.day} onChoose={context.onChoose} />;
    }
  }

  return (
    <ScreenList
      data={rows}
      renderItem={renderItem}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      ListHeaderComponent={header}
      testID="ai-plan-list"
    />
  );
}

function Heading({ row: { day, dayNumber }, currency }: RowProps<'heading'>): ReactNode {
  return (
    // Each row below brings the gap above it.
    <View className="-mb-2">
      <DayHeading
        title={`Day ${dayNumber}`}
        subtitle={joinFacts([formatDate(day.date), day.placeName])}
        detail={signOf(day.cost) > 0 ? `about ${formatRoughAmount(day.cost, currency)}` : undefined}
      />
    </View>
  );
}

function Stop({ row: { slot, marker, kmFromLast }, ...context }: RowProps<'stop'>): ReactNode {
  return (
    <>
      {kmFromLast === null ? <View className="h-2" /> : <StopConnector km={kmFromLast} />}
      {slot.type === 'kept' ? (
        <KeptCard stop={slot.stop} marker={marker} />
      ) : (
        <SuggestedCard
          stop={slot.stop}
          position={slot.position}
          canSwap={slot.canSwap}
          marker={marker}
          {...context}
        />
      )}
    </>
  );
}

function Foot({ day, onChoose }: { day: DraftDay; onChoose: Choose }): ReactNode {
  const removed = day.removedPositions;
  return (
    <View className="flex-row items-center justify-between px-3.5 py-3">
      <Text variant="secondary">
        {removed.length > 0 ? `${countOf(removed.length, 'stop')} removed` : 'A free day'}
      </Text>
      {removed.length > 0 && (
        <TextLink
          label="Put back"
          aria-label={`Put back what was removed from ${formatDate(day.date)}`}
          onPress={() => onChoose((choices) => withRemoved(choices, removed, false))}
        />
      )}
    </View>
  );
}

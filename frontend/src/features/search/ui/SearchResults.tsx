import type { FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { formatNumber } from '@/shared/format/numbers';
import { CardRow } from '@/shared/ui/CardRow';
import { EmptyState } from '@/shared/ui/EmptyState';
import type { IconName } from '@/shared/ui/Icon';
import { ListRow } from '@/shared/ui/ListRow';
import { ScreenList } from '@/shared/ui/ScreenList';
import { SectionHeading } from '@/shared/ui/SectionHeading';
import { Spinner } from '@/shared/ui/Spinner';
import type { Result, ResultGroup, ResultTarget } from '../model/results';
import type { SearchKind } from '../model/sources';
import type { SearchState } from '../model/useSearch';
import { ResultRow } from './ResultRow';

const GROUPS: Record<SearchKind, { title: string; icon: IconName }> = {
  trip: { title: 'Trips', icon: 'bag-suitcase-outline' },
  task: { title: 'Tasks', icon: 'calendar-check-outline' },
  subtask: { title: 'Subtasks', icon: 'format-list-checks' },
  itineraryItem: { title: 'Itinerary', icon: 'map-marker-outline' },
  lodging: { title: 'Lodging', icon: 'bed-outline' },
  packingItem: { title: 'Packing', icon: 'tshirt-crew-outline' },
  expense: { title: 'Expenses', icon: 'wallet-outline' },
  journalEntry: { title: 'Journal', icon: 'notebook-outline' },
};

const WITHOUT_RESULTS = {
  idle: (
    <EmptyState
      icon="magnify"
      title="Find anything"
      message="Tasks, trips, bookings, packing, expenses and your journal, also offline."
    />
  ),
  loading: (
    <View className="py-12">
      <Spinner label="Loading your plans" />
    </View>
  ),
  nothing: (
    <EmptyState
      icon="magnify"
      tint="neutral"
      title="Nothing found"
      message="Check the spelling, or try fewer words."
    />
  ),
  found: null,
};

type Row = { key: string; group: ResultGroup } & (
  { type: 'heading' } | { type: 'result'; result: Result; index: number } | { type: 'more' }
);

interface SearchResultsProps {
  state: SearchState;
  onOpen: (target: ResultTarget) => void;
  onShowMore: (kind: SearchKind) => void;
}

export const SearchResults = memo(function SearchResults(props: SearchResultsProps): ReactNode {
  const { state, onOpen, onShowMore } = props;
  const list = useRef<FlashListRef<Row>>(null);
  const shownQuery = state.status === 'found' && state.query;
  useEffect(() => list.current?.scrollToTop(), [shownQuery]);

  function renderRow({ item: row }: { item: Row }): ReactElement {
    const { kind, count } = row.group;
    const { title, icon } = GROUPS[kind];
    switch (row.type) {
      case 'heading':
        return <SectionHeading title={title} detail={formatNumber(count)} />;
      case 'result':
        return (
          <CardRow first={row.index === 0} last={row.index === count - 1}>
            <ResultRow result={row.result} icon={icon} onPress={() => onOpen(row.result.target)} />
          </CardRow>
        );
      case 'more':
        return (
          <CardRow first={false} last>
            <ListRow
              title="Show more"
              aria-label={`Show more in ${title}`}
              tone="brandText"
              strong
              onPress={() => onShowMore(kind)}
            />
          </CardRow>
        );
    }
  }

  return (
    <ScreenList
      ref={list}
      data={state.status === 'found' ? state.groups.flatMap(rowsOf) : []}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      onScrollBeginDrag={Keyboard.dismiss}
      ListEmptyComponent={WITHOUT_RESULTS[state.status]}
    />
  );
});

function rowsOf(group: ResultGroup): Row[] {
  const { kind, results, count } = group;
  return [
    { type: 'heading', key: kind, group },
    ...results.map((result, index): Row => ({
      type: 'result',
      key: result.key,
      group,
      result,
      index,
    })),
    ...(count > results.length ? [{ type: 'more' as const, key: `more/${kind}`, group }] : []),
  ];
}

import { countOf } from '@dayfarer/core/text';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { NotSyncedGroup } from '@/shared/sync';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { ListRow } from '@/shared/ui/ListRow';
import { byRecord, groupTitle, KIND_LABELS } from '../model/refusedWork';
import type { RefusedWorkActions } from '../model/useRefusedWorkActions';

const ROWS_AT_FIRST = 5;
const MORE_ROWS = 50;

interface NotSyncedCardProps {
  group: NotSyncedGroup;
  actions: RefusedWorkActions;
}

export function NotSyncedCard({ group, actions }: NotSyncedCardProps): ReactNode {
  const [shownCount, setShownCount] = useState(ROWS_AT_FIRST);
  const records = byRecord(group.changes);
  return (
    <Card divided role="group" aria-label={groupTitle(group)}>
      <ListRow
        strong
        icon={group.tripId ? 'bag-suitcase-outline' : 'check-circle-outline'}
        title={groupTitle(group)}
        subtitle={countOf(group.changes.length, 'change')}
      />
      {records.slice(0, shownCount).map(({ id, kind, title, reason }) => (
        <ListRow
          key={id}
          title={title || KIND_LABELS[kind]}
          subtitle={reason}
          value={title ? KIND_LABELS[kind] : undefined}
        />
      ))}
      {records.length > shownCount && (
        <ListRow
          strong
          tone="brandText"
          title="Show more"
          onPress={() => setShownCount(shownCount + MORE_ROWS)}
        />
      )}
      <View className="flex-row flex-wrap gap-3 p-3.5">
        <Button
          variant="outlined"
          label="Discard"
          className="grow"
          onPress={() => actions.discard(group)}
        />
        <Button
          variant="tonal"
          label="Retry"
          className="grow"
          onPress={() => actions.retry(group)}
        />
      </View>
    </Card>
  );
}

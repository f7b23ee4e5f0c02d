import { localDate, localTime } from '@dayfarer/core/dates';
import type { ReactNode } from 'react';
import { formatRelativeDate } from '@/shared/format/dates';
import { formatTime } from '@/shared/format/times';
import { useToday } from '@/shared/time/useToday';
import { Card } from '@/shared/ui/Card';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import type { SyncStatus } from '../model/syncStatus';

interface SyncStatusCardProps {
  status: SyncStatus;
  lastSyncedAt: number | null;
}

export function SyncStatusCard({ status, lastSyncedAt }: SyncStatusCardProps): ReactNode {
  const today = useToday();
  const synced = lastSyncedAt === null ? null : new Date(lastSyncedAt);
  return (
    <Card divided>
      <ListRow
        strong
        leading={<IconTile icon={status.icon} tint={status.tint} />}
        title={status.label}
        subtitle={status.explanation}
        className="py-1"
      />
      {synced && (
        <ListRow
          title="Last synced"
          value={`${formatRelativeDate(localDate(synced), today)}, ${formatTime(localTime(synced))}`}
        />
      )}
    </Card>
  );
}

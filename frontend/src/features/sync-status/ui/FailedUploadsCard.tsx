import type { ReactNode } from 'react';
import { useTripFiles, type Upload } from '@/shared/files';
import { joinFacts } from '@/shared/format/joinFacts';
import { Card } from '@/shared/ui/Card';
import { ListRow } from '@/shared/ui/ListRow';
import { Pill } from '@/shared/ui/Pill';

export function FailedUploadsCard({ uploads }: { uploads: readonly Upload[] }): ReactNode {
  const files = useTripFiles();
  return (
    <Card divided role="group" aria-label="Failed uploads">
      <ListRow strong icon="paperclip" title="Failed uploads" />
      {uploads.map(({ localPath, record, tripName, reason }) => (
        <ListRow
          key={localPath}
          title={record.fileName}
          subtitle={joinFacts([tripName, reason])}
          trailing={<Pill tint="brand" label="Retry" />}
          onPress={() => files.retry(record)}
        />
      ))}
    </Card>
  );
}

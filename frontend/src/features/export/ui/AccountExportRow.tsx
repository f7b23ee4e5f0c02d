import type { ReactNode } from 'react';
import { View } from 'react-native';
import { NEEDS_CONNECTION } from '@/shared/api';
import { useUnsentFiles } from '@/shared/files';
import { useIsOnline, useLocalState } from '@/shared/sync';
import { Banner } from '@/shared/ui/Banner';
import { useAccountExport } from '../model/useExports';
import { ExportActionRow } from './ExportActionRow';

export function AccountExportRow({ onOpenSync }: { onOpenSync: () => void }): ReactNode {
  const isOnline = useIsOnline();
  const mutation = useAccountExport();
  const hasRefusedChanges = useLocalState(({ refused }) => refused.length > 0);
  const hasUnsentFiles = useUnsentFiles().length > 0;
  return (
    <View>
      <ExportActionRow
        icon="folder-zip-outline"
        title="Export all your data"
        subtitle="Tasks, trips and files in one zip archive"
        disabledReason={isOnline ? undefined : NEEDS_CONNECTION}
        mutation={mutation}
      />
      {isOnline && (hasRefusedChanges || hasUnsentFiles) && (
        <Banner
          tint="warn"
          message="Some changes or files have not synced, so the archive will leave them out."
          action={{ label: 'Open Sync', onPress: onOpenSync }}
          className="mx-3.5 mb-3"
        />
      )}
    </View>
  );
}

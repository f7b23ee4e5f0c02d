import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ErrorBanner } from '@/shared/ui/ErrorBanner';
import { Icon, type IconName } from '@/shared/ui/Icon';
import { ListRow } from '@/shared/ui/ListRow';
import { Spinner } from '@/shared/ui/Spinner';
import type { ExportMutation } from '../model/useExports';

interface ExportActionRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  /** Replaces `subtitle`. The row is then plain text, because a dimmed reason is hard to read. */
  disabledReason?: string;
  mutation: ExportMutation;
}

export function ExportActionRow({
  icon,
  title,
  subtitle,
  disabledReason,
  mutation,
}: ExportActionRowProps): ReactNode {
  function startExport(): void {
    if (!mutation.isPending) mutation.mutate();
  }

  if (disabledReason)
    return <ListRow icon={icon} title={title} subtitle={disabledReason} tone="quiet" />;

  const statusIcon = mutation.isPending ? (
    <Spinner label="Preparing the file" />
  ) : (
    <Icon name="tray-arrow-down" size={20} tone="quiet" />
  );
  return (
    <View>
      <ListRow
        icon={icon}
        title={title}
        subtitle={mutation.isPending ? 'Preparing the file…' : subtitle}
        trailing={statusIcon}
        onPress={startExport}
      />
      {mutation.isError && (
        <View className="px-3.5 pb-3">
          <ErrorBanner error={mutation.error} onRetry={startExport} />
        </View>
      )}
    </View>
  );
}

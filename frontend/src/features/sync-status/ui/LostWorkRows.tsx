import { countOf } from '@dayfarer/core/text';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatFileSize } from '@/shared/format/numbers';
import { ListRow } from '@/shared/ui/ListRow';
import { Pill } from '@/shared/ui/Pill';
import type { LostWork } from '../model/lostWork';
import { useLostWorkActions } from '../model/useLostWorkActions';

export function LostWorkRows({ work }: { work: LostWork }): ReactNode {
  const { saveChanges, saveFile } = useLostWorkActions(work);
  const savePill = <Pill tint="brand" icon="tray-arrow-down" label="Save" />;
  return (
    <View>
      {work.changes.length > 0 && (
        <ListRow
          title={countOf(work.changes.length, 'change')}
          subtitle="As a text file"
          trailing={savePill}
          onPress={saveChanges}
        />
      )}
      {work.files.map((file) => (
        <ListRow
          key={file.localPath}
          title={file.record.fileName}
          subtitle={formatFileSize(file.record.sizeBytes)}
          trailing={savePill}
          onPress={() => saveFile(file)}
        />
      ))}
    </View>
  );
}

import { KINDS, type Subtask } from '@dayfarer/core/records';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useWorkspace } from '@/shared/sync';
import { Checkbox } from '@/shared/ui/Checkbox';
import { DragHandle } from '@/shared/ui/DragHandle';
import { IconButton } from '@/shared/ui/IconButton';
import { useDraft } from '@/shared/ui/useDraft';
import { useTaskActions } from '../model/useTaskActions';
import { InlineInput } from './InlineInput';

interface SubtaskRowProps {
  subtask: Subtask;
  onMenu: (subtaskId: string) => void;
}

export const SubtaskRow = memo(function SubtaskRow({
  subtask,
  onMenu,
}: SubtaskRowProps): ReactNode {
  const { write } = useWorkspace();
  const { tick } = useTaskActions();
  const draft = useDraft({
    value: subtask.title,
    schema: KINDS.subtask.fields.title,
    onSave: (title) => write.update('subtask', subtask, { title }),
  });
  return (
    <View className="min-h-[54px] flex-row items-center border-b border-line bg-panel pl-1">
      <Checkbox
        label={subtask.title}
        checked={subtask.done}
        onChange={(done) => tick('subtask', subtask.id, done)}
      />
      <InlineInput {...draft} label="Subtask" done={subtask.done} />
      <IconButton
        icon="dots-horizontal"
        size={20}
        tone="quiet"
        label={`More for ${subtask.title}`}
        onPress={() => onMenu(subtask.id)}
      />
      <DragHandle testID="tasks-detail-handle" />
    </View>
  );
});

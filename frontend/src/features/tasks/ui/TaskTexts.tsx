import { KINDS, type Task } from '@dayfarer/core/records';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWorkspace } from '@/shared/sync';
import { Checkbox } from '@/shared/ui/Checkbox';
import { TextField } from '@/shared/ui/TextField';
import { useDraft } from '@/shared/ui/useDraft';
import { useTaskActions } from '../model/useTaskActions';
import { EarnedXp } from './EarnedXp';
import { InlineInput } from './InlineInput';

const { fields } = KINDS.task;
const LONG_TITLE = 70;

export function TaskTitle({ task }: { task: Task }): ReactNode {
  const { write } = useWorkspace();
  const { tick } = useTaskActions();
  const draft = useDraft({
    value: task.title,
    schema: fields.title,
    onSave: (title) => write.update('task', task, { title }),
  });
  return (
    <View className="-ml-2.5 flex-row items-start">
      <Checkbox label="Done" checked={task.done} onChange={(done) => tick('task', task.id, done)} />
      <InlineInput
        {...draft}
        label="Title"
        done={task.done}
        size={draft.value.length > LONG_TITLE ? 'section' : 'heading'}
      />
      <View className="pt-[9px]">
        <EarnedXp tick={task} />
      </View>
    </View>
  );
}

export function TaskNotes({ task }: { task: Task }): ReactNode {
  const { write } = useWorkspace();
  const draft = useDraft({
    value: task.notes,
    schema: fields.notes,
    onSave: (notes) => write.update('task', task, { notes }),
  });
  return <TextField {...draft} label="Notes" placeholder="Anything to remember" multiline />;
}

import type { Task } from '@dayfarer/core/records';
import type { ReactNode } from 'react';
import { View, type ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { ScreenScroll } from '@/shared/ui/ScreenScroll';
import { Subtasks } from './Subtasks';
import { TaskSchedule } from './TaskSchedule';
import { TaskNotes, TaskTitle } from './TaskTexts';
import { TaskTrip } from './TaskTrip';

interface TaskEditorProps {
  task: Task;
  onEditRoutine: (() => void) | undefined;
}

/** Every edit is saved as it is made. */
export function TaskEditor({ task, onEditRoutine }: TaskEditorProps): ReactNode {
  const scroller = useAnimatedRef<ScrollView>();
  return (
    <ScreenScroll ref={scroller}>
      <View className="gap-4">
        <TaskTitle task={task} />
        <TaskSchedule task={task} onEditRoutine={onEditRoutine} />
        <Subtasks taskId={task.id} scroller={scroller} />
        <TaskNotes task={task} />
        <TaskTrip task={task} />
      </View>
    </ScreenScroll>
  );
}

import type { Routine } from '@dayfarer/core/records';
import { useEffect, useState, type ReactNode } from 'react';
import { RoutineSheet } from '@/features/routines/ui/RoutineSheet';
import { useTaskActions } from '@/features/tasks/model/useTaskActions';
import { TaskEditor } from '@/features/tasks/ui/TaskEditor';
import type { PageProps } from '@/shared/navigation/routes';
import { isFullyLoaded, usePlans } from '@/shared/sync';
import { EmptyState } from '@/shared/ui/EmptyState';
import { IconButton } from '@/shared/ui/IconButton';
import { Spinner } from '@/shared/ui/Spinner';
import { StackScreen } from '@/shared/ui/StackScreen';

export function TaskPage({ route, navigation }: PageProps<'Task'>): ReactNode {
  const { taskId } = route.params;
  const task = usePlans((plans) => plans.find('task', { id: taskId }));
  const routineId = task?.routineId;
  const routine = usePlans((plans) =>
    routineId ? plans.find('routine', { id: routineId }) : undefined
  );
  const [editedRoutine, setEditedRoutine] = useState<Routine | null>(null);
  const isLoading = usePlans((plans) => !isFullyLoaded(plans));
  const { remove } = useTaskActions();
  const [wasDeletedHere, setWasDeletedHere] = useState(false);

  // Navigates after the editor unmounts, so that its leave guard does not ask about a deleted task.
  useEffect(() => {
    if (wasDeletedHere) navigation.goBack();
  }, [wasDeletedHere, navigation]);

  function deleteTask(): void {
    remove('task', taskId);
    setWasDeletedHere(true);
  }

  if (!task) {
    return (
      <StackScreen title="Task">
        {isLoading ? (
          <Spinner />
        ) : (
          <EmptyState
            icon="trash-can-outline"
            tint="neutral"
            title="This task is gone"
            message="It was deleted, here or on another device."
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        )}
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title="Task"
      scroll={false}
      action={
        <IconButton
          icon="trash-can-outline"
          label="Delete task"
          onPress={deleteTask}
          className="-mr-2.5"
        />
      }
      testID="tasks-detail-screen"
    >
      <TaskEditor
        key={task.id}
        task={task}
        onEditRoutine={routine && (() => setEditedRoutine(routine))}
      />
      {editedRoutine && (
        <RoutineSheet routine={editedRoutine} onClose={() => setEditedRoutine(null)} />
      )}
    </StackScreen>
  );
}

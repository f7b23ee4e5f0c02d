import { useEffect } from 'react';
import { useZoneRecording } from '@/features/profile/model/useZoneRecording';
import { useReminderPlanning } from '@/features/reminders/model/useReminders';
import { makeInstance } from '@/features/routines/model/instances';
import { useRoutineInstances } from '@/features/routines/model/useRoutineInstances';
import { useTodosFollowTrips } from '@/features/tasks/model/useTodosFollowTrips';
import { useOpenTask } from '@/pages/task/useOpenTask';
import { useServices } from '@/shared/services';
import { useWorkspace } from '@/shared/sync';

/** Runs the day planner's background effects, whichever screen is open. */
export function PlannerEffects(): null {
  useRoutineInstances();
  useTodosFollowTrips();
  useReminderPlanning();
  useZoneRecording();
  useTappedReminders();
  return null;
}

function useTappedReminders(): void {
  const { notifications } = useServices();
  const workspace = useWorkspace();
  const openTask = useOpenTask();

  useEffect(
    () =>
      notifications.onOpen(({ taskId, content: { instance } }) => {
        const routine = instance && workspace.plans().find('routine', { id: instance.routineId });
        if (routine) makeInstance(workspace, routine, instance.date);
        if (workspace.plans().everExisted('task', { id: taskId })) openTask(taskId);
      }),
    [notifications, workspace, openTask]
  );
}

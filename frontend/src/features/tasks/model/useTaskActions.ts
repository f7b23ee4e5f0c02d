import type { CalendarDate } from '@dayfarer/core/dates';
import type { Task } from '@dayfarer/core/records';
import { countOf } from '@dayfarer/core/text';
import { useMemo } from 'react';
import { formatDate } from '@/shared/format/dates';
import { useServices } from '@/shared/services';
import { useWorkspace } from '@/shared/sync';
import { useToast } from '@/shared/ui/useToast';
import { useRemoveWithUndo } from '@/shared/undo/useRemoveWithUndo';
import { markJustTicked } from './justTicked';
import { moveTasks, moveTasksBack, setDone } from './taskEdits';

const DELETED = { task: 'Task deleted', subtask: 'Subtask deleted' };

interface TaskActions {
  tick: (kind: 'task' | 'subtask', id: string, done: boolean) => void;
  remove: (kind: 'task' | 'subtask', id: string) => void;
  move: (tasks: readonly Task[], date: CalendarDate) => void;
}

/** The edits that answer the user, with a haptic or an offer to undo. */
export function useTaskActions(): TaskActions {
  const workspace = useWorkspace();
  const { haptics } = useServices();
  const toast = useToast();
  const removeWithUndo = useRemoveWithUndo();

  return useMemo(
    () => ({
      tick(kind, id, done) {
        if (done) haptics.light();
        if (done && kind === 'task') markJustTicked(id);
        setDone(workspace, kind, id, done, new Date());
      },
      remove(kind, id) {
        removeWithUndo(kind, { id }, DELETED[kind]);
      },
      move(tasks, date) {
        moveTasks(workspace, tasks, date);
        toast(`${countOf(tasks.length, 'task')} moved to ${formatDate(date)}`, {
          undo: () => moveTasksBack(workspace, tasks),
        });
      },
    }),
    [workspace, haptics, toast, removeWithUndo]
  );
}

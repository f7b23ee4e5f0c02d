import type { Task } from '@dayfarer/core/records';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { CardRow } from '@/shared/ui/CardRow';
import { ScreenList } from '@/shared/ui/ScreenList';
import { TaskRow, type TaskRowContext } from './TaskRow';

interface TaskSection {
  key: string;
  heading: ReactElement;
  /** A section with none is left out. */
  tasks: readonly Task[];
}

/** What a page puts around a list of tasks. */
export interface TaskListSlots {
  header?: ReactElement;
  footer?: ReactElement;
  onOpen: (taskId: string) => void;
}

interface TaskListProps extends TaskRowContext, TaskListSlots {
  sections: readonly TaskSection[];
  empty?: ReactElement;
}

type Item =
  | { type: 'heading'; key: string; heading: ReactElement }
  | { type: 'task'; key: string; task: Task; first: boolean; last: boolean };

/** The body of a screen that lists tasks. It draws only the rows in view, and redraws those that changed. */
export function TaskList({
  sections,
  header,
  footer,
  empty,
  ...context
}: TaskListProps): ReactNode {
  const [expandedIds, setExpandedIds] = useState<readonly string[]>([]);
  const toggle = useCallback((id: string) => {
    setExpandedIds((ids) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]
    );
  }, []);

  function renderItem({ item }: { item: Item }): ReactElement {
    if (item.type === 'heading') return item.heading;
    return (
      <CardRow first={item.first} last={item.last}>
        <TaskRow
          {...context}
          task={item.task}
          expanded={expandedIds.includes(item.key)}
          onToggle={toggle}
        />
      </CardRow>
    );
  }

  return (
    <ScreenList
      data={sections.flatMap(itemsOf)}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
    />
  );
}

function itemsOf({ key, heading, tasks }: TaskSection): Item[] {
  if (tasks.length === 0) return [];
  const rows = tasks.map((task, index): Item => ({
    type: 'task',
    key: task.id,
    task,
    first: index === 0,
    last: index === tasks.length - 1,
  }));
  return [{ type: 'heading', key, heading }, ...rows];
}

import type { Task } from '@dayfarer/core/records';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  memo,
  use,
  useCallback,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useShallow } from 'zustand/react/shallow';
import { ScreenList } from '@/shared/ui/ScreenList';
import { TaskRow, type TaskRowContext } from './TaskRow';

interface TaskSection {
  key: string;
  heading: ReactNode;
  /** A section with none is left out. */
  tasks: readonly Task[];
}

/** What a page puts around a list of tasks. */
export interface TaskListSlots {
  header?: ReactNode;
  footer?: ReactNode;
  onOpen: (taskId: string) => void;
}

interface TaskListProps extends TaskRowContext, TaskListSlots {
  sections: readonly TaskSection[];
  empty?: ReactNode;
}

const HEADING = 'heading/';
const SlotsContext = createContext<Record<string, ReactNode>>({});

/**
 * The body of a screen that lists tasks. The list itself holds only ids: each row reads its own
 * task, and all else arrives by context. So it is laid out again only when rows come, go or move.
 */
export function TaskList({
  sections,
  header,
  footer,
  empty,
  ...context
}: TaskListProps): ReactNode {
  const keys = useShallow(keysOf)(sections);
  const headings = Object.fromEntries(sections.map(({ key, heading }) => [HEADING + key, heading]));
  return (
    <SlotsContext value={{ header, footer, empty, ...headings }}>
      <Rows keys={keys} {...context} />
    </SlotsContext>
  );
}

const Rows = memo(function Rows({
  keys,
  ...context
}: TaskRowContext & { keys: string[] }): ReactNode {
  const list = useRef<FlashListRef<string>>(null);
  useScrollToTop(list);
  const [expandedIds, setExpandedIds] = useState<readonly string[]>([]);
  const toggle = useCallback((id: string) => {
    setExpandedIds((ids) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]
    );
  }, []);

  function renderItem({ item: key, index }: { item: string; index: number }): ReactElement {
    if (!isTask(key)) return <Slot name={key} />;
    return (
      <TaskRow
        {...context}
        taskId={key}
        first={!isTask(keys[index - 1])}
        last={!isTask(keys[index + 1])}
        expanded={expandedIds.includes(key)}
        onToggle={toggle}
      />
    );
  }

  return (
    <ScreenList
      ref={list}
      data={keys}
      renderItem={renderItem}
      keyExtractor={(key) => key}
      getItemType={(key) => (isTask(key) ? 'task' : 'heading')}
      ListHeaderComponent={<Slot name="header" />}
      ListFooterComponent={<Slot name="footer" />}
      ListEmptyComponent={<Slot name="empty" />}
    />
  );
});

function Slot({ name }: { name: string }): ReactNode {
  return use(SlotsContext)[name];
}

function keysOf(sections: readonly TaskSection[]): string[] {
  return sections
    .filter(({ tasks }) => tasks.length > 0)
    .flatMap(({ key, tasks }) => [HEADING + key, ...tasks.map(({ id }) => id)]);
}

function isTask(key: string | undefined): boolean {
  return key !== undefined && !key.startsWith(HEADING);
}

import { byOrder } from '@dayfarer/core/order';
import type { Subtask } from '@dayfarer/core/records';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { View, type ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';
import { usePlans, useWorkspace } from '@/shared/sync';
import { ActionMenu, type MenuAction } from '@/shared/ui/ActionMenu';
import { Card } from '@/shared/ui/Card';
import { SectionHeading } from '@/shared/ui/SectionHeading';
import { addSubtask, moveSubtask } from '../model/taskEdits';
import { formatDoneCount } from '../model/taskLists';
import { useTaskActions } from '../model/useTaskActions';
import { NewSubtaskField } from './NewSubtaskField';
import { SubtaskRow } from './SubtaskRow';

interface SubtasksProps {
  taskId: string;
  /** Scrolled when a drag nears its edge. */
  scroller: AnimatedRef<ScrollView>;
}

export function Subtasks({ taskId, scroller }: SubtasksProps): ReactNode {
  const workspace = useWorkspace();
  const { remove } = useTaskActions();
  const unsorted = usePlans((plans) => plans.subtasksOf(taskId));
  const subtasks = useMemo(() => [...unsorted].sort(byOrder), [unsorted]);
  const [menuId, setMenuId] = useState<string | null>(null);
  const inMenu = subtasks.find(({ id }) => id === menuId);
  const renderItem = useCallback<SortableGridRenderItem<Subtask>>(
    ({ item }) => <SubtaskRow subtask={item} onMenu={setMenuId} />,
    []
  );

  function actionsFor(subtask: Subtask): MenuAction[] {
    const index = subtasks.indexOf(subtask);
    const moveBy = (step: number): Pick<MenuAction, 'disabled' | 'onPress'> => ({
      disabled: !subtasks[index + step],
      onPress: () => moveSubtask(workspace, subtask, index + step),
    });
    return [
      { label: 'Move up', icon: 'arrow-up', ...moveBy(-1) },
      { label: 'Move down', icon: 'arrow-down', ...moveBy(1) },
      {
        label: 'Delete subtask',
        icon: 'trash-can-outline',
        danger: true,
        onPress: () => remove('subtask', subtask.id),
      },
    ];
  }

  return (
    <View className="-mt-3">
      <SectionHeading
        title="Subtasks"
        detail={subtasks.length > 0 ? formatDoneCount(subtasks) : undefined}
      />
      <Card>
        {subtasks.length > 0 && (
          <Sortable.Grid
            columns={1}
            data={subtasks}
            renderItem={renderItem}
            customHandle
            scrollableRef={scroller}
            overDrag="none"
            activeItemScale={1}
            dragActivationDelay={0}
            itemEntering={null}
            itemExiting={null}
            onDragEnd={({ data, fromIndex, toIndex }) => {
              const moved = data[toIndex];
              if (moved && fromIndex !== toIndex) moveSubtask(workspace, moved, toIndex);
            }}
          />
        )}
        <NewSubtaskField onAdd={(title) => addSubtask(workspace, taskId, title)} />
      </Card>
      {inMenu && (
        <ActionMenu
          title={inMenu.title}
          actions={actionsFor(inMenu)}
          onClose={() => setMenuId(null)}
        />
      )}
    </View>
  );
}

import type { CalendarDate } from '@dayfarer/core/dates';
import type { Task } from '@dayfarer/core/records';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/shared/ui/IconButton';
import { useTaskActions } from '../model/useTaskActions';

interface MoveTaskButtonsProps {
  task: Task;
  /** Null once the trip has started. */
  before: CalendarDate | null;
  after: CalendarDate;
}

export function MoveTaskButtons({ task, before, after }: MoveTaskButtonsProps): ReactNode {
  const { move } = useTaskActions();
  return (
    <View className="flex-row">
      {before && (
        <IconButton
          icon="calendar-arrow-left"
          tone="brandText"
          label={`Move ${task.title} before the trip`}
          onPress={() => move([task], before)}
        />
      )}
      <IconButton
        icon="calendar-arrow-right"
        tone="brandText"
        label={`Move ${task.title} after the trip`}
        onPress={() => move([task], after)}
      />
    </View>
  );
}

import type { CalendarDate } from '@dayfarer/core/dates';
import type { Routine } from '@dayfarer/core/records';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useMonthTitle } from '@/features/calendar/model/useMonthTitle';
import { useSelectedDate } from '@/features/calendar/model/useSelectedDate';
import { DayItinerary } from '@/features/calendar/ui/DayItinerary';
import { MonthControls } from '@/features/calendar/ui/MonthControls';
import { MonthGrid } from '@/features/calendar/ui/MonthGrid';
import { MonthSwipe } from '@/features/calendar/ui/MonthSwipe';
import { RoutineSheet } from '@/features/routines/ui/RoutineSheet';
import { RoutinesToCome } from '@/features/routines/ui/RoutinesToCome';
import { DayTasks } from '@/features/tasks/ui/DayTasks';
import { NewTaskSheet } from '@/features/tasks/ui/NewTaskSheet';
import { useToday } from '@/shared/time/useToday';
import { AddButton } from '@/shared/ui/AddButton';
import { TabScreen } from '@/shared/ui/TabScreen';
import { useOpenTask } from '../task/useOpenTask';

export function CalendarPage(): ReactNode {
  const navigation = useNavigation();
  const openTask = useOpenTask();
  const today = useToday();
  const [adding, setAdding] = useState(false);
  const [editedRoutine, setEditedRoutine] = useState<Routine | null>(null);
  const { selected, select, turn } = useSelectedDate(today);
  // The grid answers a tap first, and the day's rows follow.
  const listed = useDeferredValue(selected);
  const add = (): void => setAdding(true);
  const openTrip = (tripId: string, date?: CalendarDate): void =>
    navigation.navigate('Trip', { tripId, date });

  return (
    <TabScreen
      title={useMonthTitle(selected)}
      actions={<MonthControls onToday={() => select(today)} onTurn={turn} />}
      scroll={false}
      floating={<AddButton label="New task" onPress={add} />}
      testID="calendar-month-screen"
    >
      <DayTasks
        date={listed}
        today={today}
        onOpen={openTask}
        onAdd={add}
        header={
          <MonthSwipe onTurn={turn}>
            <MonthGrid selected={selected} today={today} onSelect={select} onOpenTrip={openTrip} />
          </MonthSwipe>
        }
        footer={
          <>
            <DayItinerary date={listed} onOpenTrip={openTrip} />
            <RoutinesToCome date={listed} today={today} onOpen={setEditedRoutine} />
          </>
        }
      />
      {adding && <NewTaskSheet date={selected} onClose={() => setAdding(false)} />}
      {editedRoutine && (
        <RoutineSheet routine={editedRoutine} onClose={() => setEditedRoutine(null)} />
      )}
    </TabScreen>
  );
}

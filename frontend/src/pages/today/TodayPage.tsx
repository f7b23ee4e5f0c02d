import type { CalendarDate } from '@dayfarer/core/dates';
import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ProgressPills } from '@/features/progress/ui/ProgressPills';
import { useHasReminders } from '@/features/reminders/model/useReminders';
import { RestingNote } from '@/features/routines/ui/RestingNote';
import { NotSyncedBanner } from '@/features/sync-status/ui/NotSyncedBanner';
import { NewTaskSheet } from '@/features/tasks/ui/NewTaskSheet';
import { TodayTasks } from '@/features/tasks/ui/TodayTasks';
import { formatDate } from '@/shared/format/dates';
import { NotificationsOffBanner } from '@/shared/notifications/NotificationsOffBanner';
import { useToday } from '@/shared/time/useToday';
import { AddButton } from '@/shared/ui/AddButton';
import { TabScreen } from '@/shared/ui/TabScreen';
import { SearchButton } from '../search/SearchButton';
import { useOpenTask } from '../task/useOpenTask';
import { TodayTrips } from './TodayTrips';

// A longer date would push the streak and XP onto a line of their own.
const MAX_DATE_LENGTH = 18;
const MIN_WIDTH_FOR_LONG_DATE = 360;

export function TodayPage(): ReactNode {
  const today = useToday();
  const [isAdding, setIsAdding] = useState(false);
  const startAdding = useCallback(() => setIsAdding(true), []);
  return (
    <>
      <TodayScreen today={today} onAdd={startAdding} />
      {isAdding && <NewTaskSheet date={today} onClose={() => setIsAdding(false)} />}
    </>
  );
}

interface TodayScreenProps {
  today: CalendarDate;
  onAdd: () => void;
}

const TodayScreen = memo(function TodayScreen({ today, onAdd }: TodayScreenProps): ReactNode {
  const navigation = useNavigation();
  const longDate = formatDate(today, 'long');
  const { width } = useWindowDimensions();
  const fitsLongDate = width >= MIN_WIDTH_FOR_LONG_DATE && longDate.length <= MAX_DATE_LENGTH;
  const openTask = useOpenTask();
  const hasReminders = useHasReminders();

  const aboveTasks = (
    <View className="gap-3">
      <NotSyncedBanner onReview={() => navigation.navigate('Sync')} />
      {hasReminders && <NotificationsOffBanner />}
      <TodayTrips today={today} />
    </View>
  );

  return (
    <TabScreen
      title="Today"
      overline={fitsLongDate ? longDate : formatDate(today)}
      actions={
        <>
          <ProgressPills />
          <SearchButton />
        </>
      }
      scroll={false}
      eager
      floating={<AddButton label="New task" onPress={onAdd} />}
      testID="tasks-today-screen"
    >
      <TodayTasks
        // Resets the scroll offset, so that a new day opens at its overdue tasks.
        key={today}
        today={today}
        header={aboveTasks}
        footer={<RestingNote today={today} />}
        onOpen={openTask}
        onAdd={onAdd}
      />
    </TabScreen>
  );
});

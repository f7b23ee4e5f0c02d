import { countOf } from '@dayfarer/core/text';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDate } from '@/shared/format/dates';
import { classes } from '@/shared/ui/classes';
import { Text } from '@/shared/ui/Text';
import { monthStartIn, type HeatDay } from '../model/heatMap';

const FULL_FROM_TASKS = 3;

export function HeatMap({ weeks }: { weeks: readonly HeatDay[][] }): ReactNode {
  const activeDays = weeks.flat().filter(({ tasks }) => tasks > 0).length;
  return (
    <View
      accessible
      role="img"
      aria-label={`Streak history: tasks finished on ${countOf(activeDays, 'day')} in the last ${weeks.length} weeks`}
      className="gap-1.5"
    >
      <View className="flex-row gap-[3px]">
        {weeks.map((week, index) => (
          <View key={index} className="flex-1 gap-[3px]">
            {week.map(({ date, tasks }) => (
              <View key={date} className={classes('aspect-square rounded-[4px]', shadeOf(tasks))} />
            ))}
          </View>
        ))}
      </View>
      <View className="h-[18px]">
        {/* A name under the last week would run past the edge. */}
        {weeks
          .slice(0, -1)
          .map(monthStartIn)
          .map(
            (month, index) =>
              month && (
                <Text
                  key={month}
                  variant="secondary"
                  maxFontSizeMultiplier={1.3}
                  className="absolute"
                  style={{ left: `${(index * 100) / weeks.length}%` }}
                >
                  {formatDate(month, 'monthShort')}
                </Text>
              )
          )}
      </View>
    </View>
  );
}

function shadeOf(tasks: number): string {
  if (tasks === 0) return 'bg-well';
  return tasks < FULL_FROM_TASKS ? 'bg-brand opacity-45' : 'bg-brand';
}

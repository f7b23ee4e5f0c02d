import { countOf } from '@dayfarer/core/text';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatNumber } from '@/shared/format/numbers';
import { Pill } from '@/shared/ui/Pill';
import { useProgress } from '../model/useProgress';

export const ProgressPills = memo(function ProgressPills(): ReactNode {
  const progress = useProgress();
  const { streakCurrent = 0, xp = 0 } = progress ?? {};
  const streak = countOf(streakCurrent, 'day');
  const points = `${formatNumber(xp)} XP`;
  return (
    <View
      accessible
      role="group"
      aria-label={`Streak of ${streak}, ${points}`}
      // Hidden but laid out while loading, so that the header keeps its height.
      aria-hidden={!progress}
      style={{ opacity: progress ? 1 : 0 }}
      className="shrink flex-row flex-wrap gap-2 py-1"
    >
      <Pill
        icon="fire"
        label={streak}
        tint={streakCurrent > 0 ? 'brand' : 'neutral'}
        testID="progress-today-streak"
      />
      <Pill icon="star-four-points" label={points} testID="progress-today-xp" />
    </View>
  );
});

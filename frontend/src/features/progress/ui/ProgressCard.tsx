import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { deviceLocale } from '@/shared/format/deviceLocale';
import { formatNumber } from '@/shared/format/numbers';
import { usePlans } from '@/shared/sync';
import { useToday } from '@/shared/time/useToday';
import { Card } from '@/shared/ui/Card';
import { Text } from '@/shared/ui/Text';
import { heatWeeks } from '../model/heatMap';
import { useProgress } from '../model/useProgress';
import { HeatMap } from './HeatMap';

const WINDOW_PX_PER_WEEK = 23;
const MAX_WEEKS = 34;

export function ProgressCard(): ReactNode {
  const progress = useProgress();
  const days = usePlans((plans) => plans.tickDays());
  const today = useToday();
  const weekCount = Math.min(
    Math.round(useWindowDimensions().width / WINDOW_PX_PER_WEEK),
    MAX_WEEKS
  );
  if (!progress) return null;

  const { streakCurrent, streakBest, xp } = progress;
  return (
    <Card padded className="gap-3.5">
      <View className="flex-row flex-wrap gap-2">
        <Figure label="Day streak" value={streakCurrent} />
        <Figure label="Best streak" value={streakBest} />
        <Figure label="Total XP" value={xp} />
      </View>
      <HeatMap weeks={heatWeeks(days, today, weekCount, deviceLocale.firstWeekday)} />
      {streakBest === 0 && (
        <Text variant="secondary">
          Each day that you finish a task fills a square and adds to your streak.
        </Text>
      )}
    </Card>
  );
}

function Figure({ label, value }: { label: string; value: number }): ReactNode {
  const text = formatNumber(value);
  return (
    <View accessible role="group" aria-label={`${label}: ${text}`} className="grow">
      <Text variant="heading">{text}</Text>
      <Text variant="secondary">{label}</Text>
    </View>
  );
}

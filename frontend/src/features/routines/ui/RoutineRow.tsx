import type { Routine } from '@dayfarer/core/records';
import type { ReactNode } from 'react';
import { formatTime } from '@/shared/format/times';
import { describeOffset } from '@/shared/notifications/reminderOffsets';
import { factsLine } from '@/shared/ui/factsLine';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import { Switch } from '@/shared/ui/Switch';
import { describeWeekdays, RUNS_LABELS } from '../model/describeRoutines';

const ICONS = { always: 'repeat', home: 'home-outline', trips: 'bag-suitcase-outline' } as const;

interface RoutineRowProps {
  routine: Routine;
  onOpen: () => void;
  onPausedChange: (paused: boolean) => void;
}

export function RoutineRow({ routine, onOpen, onPausedChange }: RoutineRowProps): ReactNode {
  const { title, weekdays, time, reminderOffsetMin, runs, paused } = routine;
  return (
    <ListRow
      title={title}
      tone={paused ? 'quiet' : undefined}
      leading={
        <IconTile icon={paused ? 'pause' : ICONS[runs]} tint={paused ? 'neutral' : 'brand'} />
      }
      subtitle={factsLine([
        paused && { text: 'Paused' },
        { text: describeWeekdays(weekdays) },
        time !== null && { text: formatTime(time) },
        reminderOffsetMin !== null && {
          icon: 'bell-outline',
          text: describeOffset(reminderOffsetMin, time),
        },
        runs !== 'always' && { text: RUNS_LABELS[runs] },
      ])}
      onPress={onOpen}
      endControl={
        <Switch
          label={`${title} is active`}
          value={!paused}
          onChange={(active) => onPausedChange(!active)}
        />
      }
    />
  );
}

import type { Routine } from '@dayfarer/core/records';
import { byTimeOfDay } from '@dayfarer/core/routines';
import { useState, type ReactNode } from 'react';
import { RestingNote } from '@/features/routines/ui/RestingNote';
import { RoutineRow } from '@/features/routines/ui/RoutineRow';
import { RoutineSheet } from '@/features/routines/ui/RoutineSheet';
import { usePlans, useWorkspace } from '@/shared/sync';
import { useToday } from '@/shared/time/useToday';
import { AddButton } from '@/shared/ui/AddButton';
import { Card } from '@/shared/ui/Card';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Spinner } from '@/shared/ui/Spinner';
import { StackScreen } from '@/shared/ui/StackScreen';

export function RoutinesPage(): ReactNode {
  const { write } = useWorkspace();
  const today = useToday();
  const routines = [...usePlans((plans) => plans.routines())].sort(byTimeOfDay);
  const hasPulled = usePlans((plans) => plans.hasPulled);
  const [editor, setEditor] = useState<{ routine?: Routine } | null>(null);
  const add = (): void => setEditor({});

  return (
    <StackScreen
      title="Routines"
      floating={<AddButton label="New routine" onPress={add} />}
      testID="routines-list-screen"
    >
      {!hasPulled && <Spinner />}
      {hasPulled && routines.length === 0 && (
        <EmptyState
          icon="repeat"
          title="No routines yet"
          message="A routine puts itself on Today on the days that you choose."
          action={{ label: 'Start a routine', onPress: add }}
        />
      )}
      {routines.length > 0 && (
        <Card divided>
          {routines.map((routine) => (
            <RoutineRow
              key={routine.id}
              routine={routine}
              onOpen={() => setEditor({ routine })}
              onPausedChange={(paused) => write.update('routine', routine, { paused })}
            />
          ))}
        </Card>
      )}
      <RestingNote today={today} />
      {editor && <RoutineSheet routine={editor.routine} onClose={() => setEditor(null)} />}
    </StackScreen>
  );
}

import type { Trip } from '@dayfarer/core/records';
import type { ReactNode } from 'react';
import { Avatar } from '@/shared/ui/Avatar';
import { Pill } from '@/shared/ui/Pill';
import { Touchable } from '@/shared/ui/Touchable';
import { useMembers } from '../model/useMembers';

const MAX_DISCS = 3;

/** Who is on a trip, and the way to add more, for the top of its cover. */
export function ShareControls({ trip, onPress }: { trip: Trip; onPress: () => void }): ReactNode {
  const members = useMembers(trip);
  const shown = members.length > MAX_DISCS ? members.slice(0, MAX_DISCS - 1) : members;
  const hiddenCount = members.length - shown.length;
  return (
    <>
      {members.length > 1 && (
        <Touchable
          aria-label={`Members: ${members.map(({ name }) => name).join(', ')}`}
          onPress={onPress}
          className="min-h-11 shrink flex-row items-center gap-2 overflow-hidden rounded-full px-2"
        >
          {shown.map(({ id, name }) => (
            <Avatar key={id} name={name} size={28} tint="white" />
          ))}
          {hiddenCount > 0 && <Pill tint="white" label={`+${hiddenCount}`} className="min-h-7" />}
        </Touchable>
      )}
      <Touchable
        aria-label="Share"
        onPress={onPress}
        className="min-h-11 justify-center rounded-full"
      >
        <Pill tint="white" icon="account-plus-outline" label="Share" className="min-h-7" />
      </Touchable>
    </>
  );
}

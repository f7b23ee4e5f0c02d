import { Fragment, memo, type ReactNode } from 'react';
import { Card } from '@/shared/ui/Card';
import { Checkbox } from '@/shared/ui/Checkbox';
import { ListRow } from '@/shared/ui/ListRow';
import { Pill } from '@/shared/ui/Pill';
import { SectionHeading } from '@/shared/ui/SectionHeading';
import { byCategory, type SuggestedThing } from '../model/suggestions';

interface SuggestedThingsProps {
  things: readonly SuggestedThing[];
  /** The names that the user unticked. */
  unwanted: readonly string[];
  onChoose: (name: string, isWanted: boolean) => void;
}

export function SuggestedThings({ things, unwanted, onChoose }: SuggestedThingsProps): ReactNode {
  const isWanted = ({ name }: SuggestedThing): boolean => !unwanted.includes(name);
  return byCategory(things).map((group) => (
    <Fragment key={group.category}>
      <SectionHeading
        title={group.category}
        detail={`${group.things.filter(isWanted).length} of ${group.things.length}`}
      />
      <Card divided>
        {group.things.map((thing) => (
          <ThingRow key={thing.name} thing={thing} isWanted={isWanted(thing)} onChoose={onChoose} />
        ))}
      </Card>
    </Fragment>
  ));
}

interface ThingRowProps extends Pick<SuggestedThingsProps, 'onChoose'> {
  thing: SuggestedThing;
  isWanted: boolean;
}

const ThingRow = memo(function ThingRow({ thing, isWanted, onChoose }: ThingRowProps): ReactNode {
  const { name, reason, qty } = thing;
  return (
    <ListRow
      title={name}
      subtitle={reason}
      tone={isWanted ? 'text' : 'quiet'}
      trailing={qty > 1 && <Pill label={`× ${qty}`} />}
      startControl={
        <Checkbox label={name} checked={isWanted} onChange={(checked) => onChoose(name, checked)} />
      }
      onPress={() => onChoose(name, !isWanted)}
    />
  );
});

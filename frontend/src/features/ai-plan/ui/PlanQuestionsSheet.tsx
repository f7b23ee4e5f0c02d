import {
  INTERESTS,
  itineraryParametersSchema,
  MAX_PARTY_SIZE,
  PACES,
  type Interest,
  type ItineraryParameters,
  type Pace,
} from '@dayfarer/core/api';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { usePlans } from '@/shared/sync';
import { Button } from '@/shared/ui/Button';
import { Chip } from '@/shared/ui/Chip';
import { ChipRow } from '@/shared/ui/ChipRow';
import { Field } from '@/shared/ui/Field';
import type { IconName } from '@/shared/ui/Icon';
import { Segments } from '@/shared/ui/Segments';
import { Sheet } from '@/shared/ui/Sheet';
import { Stepper } from '@/shared/ui/Stepper';
import { useSheet } from '@/shared/ui/useSheet';

const PACE_LABELS: Record<Pace, { label: string; hint: string }> = {
  relaxed: { label: 'Relaxed', hint: 'Later starts and a few stops a day.' },
  balanced: { label: 'Balanced', hint: 'The main sights, with time to linger.' },
  packed: { label: 'Packed', hint: 'Early starts and as much as fits.' },
};
const PACE_OPTIONS = PACES.map((value) => ({ value, label: PACE_LABELS[value].label }));

const INTEREST_LABELS: Record<Interest, { label: string; icon: IconName }> = {
  history: { label: 'History', icon: 'pillar' },
  art: { label: 'Art', icon: 'palette-outline' },
  nature: { label: 'Nature', icon: 'leaf' },
  food: { label: 'Food', icon: 'silverware-fork-knife' },
  shopping: { label: 'Shopping', icon: 'shopping-outline' },
  beaches: { label: 'Beaches', icon: 'beach' },
  nightlife: { label: 'Nightlife', icon: 'glass-cocktail' },
};

interface PlanQuestionsSheetProps {
  tripId: string;
  /** What was answered the last time. */
  earlier: ItineraryParameters | null;
  onBuild: (answers: ItineraryParameters) => void;
  onClose: () => void;
}

export function PlanQuestionsSheet(props: PlanQuestionsSheetProps): ReactNode {
  const { tripId, earlier, onBuild, onClose } = props;
  const sheet = useSheet(onClose);
  const travellerCount = usePlans(
    (plans) => plans.inTrip('traveller', tripId).filter(({ role }) => role !== 'former').length
  );
  const { control, setValue, handleSubmit } = useForm({
    resolver: zodResolver(itineraryParametersSchema),
    defaultValues: earlier ?? { partySize: Math.min(Math.max(travellerCount, 1), MAX_PARTY_SIZE) },
  });
  const { pace, interests, partySize, withChildren } = itineraryParametersSchema.parse(
    useWatch({ control })
  );

  function toggle(toggled: Interest): void {
    const others = interests.filter((interest) => interest !== toggled);
    setValue('interests', interests.includes(toggled) ? others : [...others, toggled]);
  }

  return (
    <Sheet
      control={sheet}
      title="Build with AI"
      footer={
        <Button label="Build my plan" onPress={handleSubmit((answers) => onBuild(answers))} />
      }
    >
      <Field label="Pace" hint={PACE_LABELS[pace].hint}>
        <Segments
          label="Pace"
          role="radio"
          options={PACE_OPTIONS}
          value={pace}
          onChange={(value) => setValue('pace', value)}
        />
      </Field>
      <Field label="Interests" hint="Pick none for a bit of everything.">
        <ChipRow role="group" aria-label="Interests">
          {INTERESTS.map((interest) => (
            <Chip
              key={interest}
              {...INTEREST_LABELS[interest]}
              selected={interests.includes(interest)}
              onPress={() => toggle(interest)}
            />
          ))}
        </ChipRow>
      </Field>
      <Field label="People" hint="Costs are for the whole party, children included.">
        <View className="flex-row flex-wrap items-center gap-x-3">
          <Stepper
            label="People"
            value={partySize ?? 1}
            min={1}
            max={MAX_PARTY_SIZE}
            onChange={(value) => setValue('partySize', value)}
          />
          <Chip
            label="With children"
            icon="human-male-child"
            selected={withChildren}
            onPress={() => setValue('withChildren', !withChildren)}
          />
        </View>
      </Field>
    </Sheet>
  );
}

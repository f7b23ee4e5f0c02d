import { checkTripDates, type Trip } from '@dayfarer/core/records';
import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { DestinationValues } from '@/features/destinations/model/destinations';
import { DestinationsSection } from '@/features/destinations/ui/DestinationsSection';
import { LodgingSection } from '@/features/lodging/ui/LodgingSection';
import { MovePlanDialog } from '@/features/trips/ui/MovePlanDialog';
import { TripColorField } from '@/features/trips/ui/TripColorField';
import { TripDatesFields } from '@/features/trips/ui/TripDatesFields';
import { TripMoneyFields } from '@/features/trips/ui/TripMoneyFields';
import type { PageProps } from '@/shared/navigation/routes';
import { useToday } from '@/shared/time/useToday';
import { Button } from '@/shared/ui/Button';
import { FormTextField } from '@/shared/ui/form/FormTextField';
import { SectionHeading } from '@/shared/ui/SectionHeading';
import { StackScreen } from '@/shared/ui/StackScreen';
import { DeleteTripButton } from './DeleteTripButton';
import { useTripEditor } from './useTripEditor';

/** Edits `trip` for its owner, or plans a new one. */
export function TripEditor({ trip }: { trip?: Trip }): ReactNode {
  const { form, opened, destinations, lodgings, moveQuestion, submit, allowLeaving } =
    useTripEditor(trip);
  const today = useToday();
  const focusedField = useRoute<PageProps<'TripEditor'>['route']>().params?.focusedField;
  const [startDate, endDate] = useWatch({ control: form.control, name: ['startDate', 'endDate'] });
  const picked = startDate && endDate ? { startDate, endDate } : null;
  const dates = picked && !checkTripDates(picked) ? picked : null;

  function addDestination(destination: DestinationValues): void {
    destinations.add(destination);
    if (form.getValues('name').trim() !== '') return;
    form.setValue('name', destination.name, { shouldValidate: true });
  }

  return (
    <StackScreen
      title={trip ? 'Edit trip' : 'New trip'}
      footer={<Button label={trip ? 'Save trip' : 'Create trip'} onPress={submit} />}
    >
      <View className="gap-4 pt-2">
        <FormTextField
          control={form.control}
          name="name"
          label="Trip name"
          placeholder="Summer by the sea"
          autoFocus={!trip}
        />
        <TripDatesFields form={form} />
      </View>
      <DestinationsSection
        dates={dates}
        destinations={destinations.items}
        actions={{ ...destinations, add: addDestination }}
      />
      <LodgingSection
        tripId={trip?.id}
        dates={dates}
        today={today}
        lodgings={lodgings.items}
        actions={lodgings}
      />
      <SectionHeading title="Money" />
      <TripMoneyFields
        form={form}
        opened={opened}
        autoFocus={focusedField === 'budget'}
        localCurrencies={destinations.items.flatMap(({ currency }) => currency ?? [])}
      />
      <View className="pt-5">
        <TripColorField form={form} />
      </View>
      {trip && <DeleteTripButton trip={trip} onLeaving={allowLeaving} />}
      {moveQuestion && <MovePlanDialog {...moveQuestion} />}
    </StackScreen>
  );
}

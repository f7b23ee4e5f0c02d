import { sightSuggestionsSchema, type SightSuggestion } from '@dayfarer/core/api';
import { hasCoordinates, type Coordinates } from '@dayfarer/core/geo';
import { LIMITS } from '@dayfarer/core/limits';
import type { Destination } from '@dayfarer/core/records';
import { foldText } from '@dayfarer/core/text';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { ScrollView, View } from 'react-native';
import { useLookup } from '@/shared/lookup/useLookup';
import { DirectionsButton } from '@/shared/maps/DirectionsButton';
import { usePlans } from '@/shared/sync';
import { Chip } from '@/shared/ui/Chip';
import { FormTextField } from '@/shared/ui/form/FormTextField';
import { Text } from '@/shared/ui/Text';
import type { StopValues } from '../model/stopForm';

const AS_EDIT = { shouldDirty: true, shouldValidate: true };

interface PlaceFieldProps {
  form: UseFormReturn<StopValues>;
  near: Destination | undefined;
}

/** Suggests sights from what is typed here or, while this is empty, in the title. */
export function PlaceField({ form, near }: PlaceFieldProps): ReactNode {
  const { control, setValue, getValues } = form;
  const [title, placeName, lat, lng] = useWatch({
    control,
    name: ['title', 'placeName', 'lat', 'lng'],
  });
  const address = [placeName, near?.name].filter(Boolean).join(', ');

  function pick(sight: SightSuggestion): void {
    // Completes a title that was only the search, and never replaces the user's own words.
    if (foldText(sight.name).includes(foldText(title.trim()))) {
      setValue('title', sight.name, AS_EDIT);
    }
    setValue('placeName', sight.name, AS_EDIT);
    setValue('lat', sight.lat, AS_EDIT);
    setValue('lng', sight.lng, AS_EDIT);
    setValue('durationMin', getValues('durationMin') ?? sight.durationMin, AS_EDIT);
  }

  function forgetCoordinates(): void {
    setValue('lat', null);
    setValue('lng', null);
  }

  return (
    <View>
      <FormTextField
        control={control}
        name="placeName"
        label="Place"
        icon="map-marker-outline"
        placeholder="A sight or an address"
        onChangeText={forgetCoordinates}
        trailing={!!placeName && <DirectionsButton to={{ text: address, lat, lng }} />}
      />
      {near && hasCoordinates(near) && lat === null && (
        <Sights near={near} typed={placeName || title} onPick={pick} />
      )}
    </View>
  );
}

interface SightsProps {
  near: Destination & Coordinates;
  typed: string;
  onPick: (sight: SightSuggestion) => void;
}

/** Always one line tall, so that the sheet holds still under the typing. */
function Sights({ near, typed, onPick }: SightsProps): ReactNode {
  const q = typed.trim().slice(0, LIMITS.titleLength);
  const { lat, lng, tripId } = near;
  const { status, matches } = useLookup('/sights', sightSuggestionsSchema, { q, lat, lng });
  const planned = usePlans((plans) => plans.inTrip('itineraryItem', tripId));
  const sights = matches.filter(
    ({ name }) => q || !planned.some((item) => item.placeName === name)
  );

  if (sights.length === 0) {
    return (
      <View className="-mb-1 mt-1 min-h-11 justify-center">
        <Text variant="secondary">
          {status === 'failed' && 'Suggestions need a connection. Any place name works.'}
          {status === 'done' && 'No sights to suggest. Any place name works.'}
        </Text>
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="-mx-4 -mb-1 mt-1"
      contentContainerClassName="gap-2 px-4"
    >
      {sights.map((sight) => (
        <Chip
          key={`${sight.name} ${sight.townName}`}
          label={sight.name}
          icon="map-marker-plus-outline"
          tint="neutral"
          onPress={() => onPick(sight)}
        />
      ))}
    </ScrollView>
  );
}

import { placesSchema, type Place } from '@dayfarer/core/api';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useLookup } from '@/shared/lookup/useLookup';
import { Banner } from '@/shared/ui/Banner';
import type { IconName } from '@/shared/ui/Icon';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import { Sheet } from '@/shared/ui/Sheet';
import { Spinner } from '@/shared/ui/Spinner';
import { Text } from '@/shared/ui/Text';
import { TextField } from '@/shared/ui/TextField';
import { useSheet } from '@/shared/ui/useSheet';
import {
  destinationAt,
  typedDestination,
  formatPlaceRegion,
  type DestinationValues,
} from '../model/destinations';

const PLACE_ICONS: Record<Place['kind'], IconName> = {
  town: 'city-variant-outline',
  island: 'island',
  region: 'map-outline',
  country: 'flag-outline',
};

const LOOKUP_ERROR_MESSAGES = {
  slow: 'The search is slow. Retry, or add the name as you typed it.',
  failed: 'Couldn’t search places. Retry, or add the name as you typed it.',
};

interface PlaceSearchSheetProps {
  onAdd: (destination: DestinationValues) => void;
  onClose: () => void;
}

export function PlaceSearchSheet({ onAdd, onClose }: PlaceSearchSheetProps): ReactNode {
  const sheet = useSheet(onClose);
  const [text, setText] = useState('');
  const { data: typed, error } = typedDestination(text);
  const params = typed ? { q: typed.name } : null;
  const { status, matches, retry } = useLookup('/places', placesSchema, params);

  function add(destination: DestinationValues): void {
    onAdd(destination);
    sheet.close();
  }

  function addBestMatch(): void {
    const [best] = matches;
    if (typed && status !== 'searching') add(best ? destinationAt(best) : typed);
  }

  return (
    <Sheet control={sheet} title="Add destination" scroll={false} flush>
      <View className="gap-2 px-4 pb-2 pt-0.5">
        <TextField
          label="Search places"
          hideLabel
          icon="magnify"
          placeholder="Town, island, region or country"
          autoFocus
          autoCorrect={false}
          blurOnSubmit={false}
          value={text}
          error={text.trim() === '' ? undefined : error?.issues[0]?.message}
          onChangeText={setText}
          onSubmitEditing={addBestMatch}
          trailing={
            status === 'searching' && (
              <View className="pr-3.5">
                <Spinner label="Searching" />
              </View>
            )
          }
        />
        {(status === 'slow' || status === 'failed') && (
          <Banner
            tint="warn"
            message={LOOKUP_ERROR_MESSAGES[status]}
            action={{ label: 'Retry', onPress: retry }}
          />
        )}
      </View>
      <ScrollView keyboardShouldPersistTaps="handled">
        {matches.map((place) => (
          <ListRow
            key={place.placeId}
            leading={<IconTile icon={PLACE_ICONS[place.kind]} />}
            title={place.name}
            subtitle={formatPlaceRegion(place)}
            onPress={() => add(destinationAt(place))}
          />
        ))}
        {typed && (status !== 'searching' || matches.length > 0) && (
          <ListRow
            leading={<IconTile icon="pencil-outline" tint="brand" />}
            title={`Add “${typed.name}”`}
            subtitle="As typed, with no location"
            onPress={() => add(typed)}
          />
        )}
        <Text variant="secondary" className="px-4 py-3">
          Place data from GeoNames, CC BY 4.0
        </Text>
      </ScrollView>
    </Sheet>
  );
}

import { TRIP_STYLES, type TripStyle } from '@dayfarer/core/api';
import type { Trip } from '@dayfarer/core/records';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { AiButton } from '@/shared/ai/AiButton';
import { Button } from '@/shared/ui/Button';
import { ChipsField } from '@/shared/ui/ChipsField';
import type { IconName } from '@/shared/ui/Icon';
import { Sheet } from '@/shared/ui/Sheet';
import { useSheet } from '@/shared/ui/useSheet';

const STYLE_LABELS: Record<TripStyle, { label: string; icon: IconName }> = {
  city: { label: 'City', icon: 'city-variant-outline' },
  beach: { label: 'Beach', icon: 'beach' },
  outdoors: { label: 'Outdoors', icon: 'hiking' },
  business: { label: 'Business', icon: 'briefcase-outline' },
  backpacking: { label: 'Backpacking', icon: 'bag-personal-outline' },
  family: { label: 'Family', icon: 'human-male-child' },
  snow: { label: 'Snow', icon: 'snowflake' },
};
const STYLE_OPTIONS = TRIP_STYLES.map((value) => ({ value, ...STYLE_LABELS[value] }));

export function GenerateWithAi({ trip }: { trip: Trip }): ReactNode {
  const navigation = useNavigation();
  const [isAsking, setIsAsking] = useState(false);
  const [style, setStyle] = useState<TripStyle>(TRIP_STYLES[0]);
  const sheet = useSheet(() => setIsAsking(false));

  function generate(): void {
    setIsAsking(false);
    navigation.navigate('SuggestedPacking', { tripId: trip.id, style });
  }

  return (
    <>
      <AiButton label="Generate with AI" trip={trip} onStart={() => setIsAsking(true)} />
      {isAsking && (
        <Sheet
          control={sheet}
          title="Generate with AI"
          footer={<Button label="Suggest what to pack" onPress={generate} />}
        >
          <ChipsField
            label="Trip style"
            hint="The list also suits the usual weather, the trip’s length and what you have planned."
            options={STYLE_OPTIONS}
            value={style}
            onChange={setStyle}
          />
        </Sheet>
      )}
    </>
  );
}

import { TRIP_STYLES } from '@dayfarer/core/api';
import type { ReactNode } from 'react';
import { PackingPreview } from '@/features/ai-packing/ui/PackingPreview';
import { ClimateNotes } from '@/features/packing/ui/ClimateNotes';
import type { PageProps } from '@/shared/navigation/routes';
import { SuggestionFrame } from './SuggestionFrame';

export function SuggestedPackingPage({ route }: PageProps<'SuggestedPacking'>): ReactNode {
  const tripStyle = TRIP_STYLES.find((style) => style === route.params.style);
  return (
    <SuggestionFrame tripId={route.params.tripId} tab="packing">
      {(preview) => (
        <PackingPreview {...preview} tripStyle={tripStyle} ClimateNotes={ClimateNotes} />
      )}
    </SuggestionFrame>
  );
}

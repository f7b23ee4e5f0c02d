import type { Trip } from '@dayfarer/core/records';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AiButton } from '@/shared/ai/AiButton';

export function SummarizeWithAi({ trip }: { trip: Trip }): ReactNode {
  const navigation = useNavigation();
  const start = (): void => navigation.navigate('SuggestedSummary', { tripId: trip.id });
  return <AiButton label="Summarize with AI" trip={trip} onStart={start} />;
}

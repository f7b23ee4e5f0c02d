import type { ItineraryParameters } from '@dayfarer/core/api';
import type { Trip } from '@dayfarer/core/records';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { AiButton } from '@/shared/ai/AiButton';
import { toPlanLink } from '../model/planLink';
import { PlanQuestionsSheet } from './PlanQuestionsSheet';

export function BuildWithAi({ trip }: { trip: Trip }): ReactNode {
  const navigation = useNavigation();
  const [isAsking, setIsAsking] = useState(false);
  const [earlier, setEarlier] = useState<ItineraryParameters | null>(null);

  function build(answers: ItineraryParameters): void {
    setIsAsking(false);
    setEarlier(answers);
    navigation.navigate('SuggestedPlan', { tripId: trip.id, ...toPlanLink(answers) });
  }

  return (
    <>
      <AiButton label="Build with AI" trip={trip} onStart={() => setIsAsking(true)} />
      {isAsking && (
        <PlanQuestionsSheet
          tripId={trip.id}
          earlier={earlier}
          onBuild={build}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

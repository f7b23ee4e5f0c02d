import type { ReactNode } from 'react';
import { fromPlanLink } from '@/features/ai-plan/model/planLink';
import { PlanPreview } from '@/features/ai-plan/ui/PlanPreview';
import type { PageProps } from '@/shared/navigation/routes';
import { SuggestionFrame } from './SuggestionFrame';

export function SuggestedPlanPage({ route: { params } }: PageProps<'SuggestedPlan'>): ReactNode {
  return (
    <SuggestionFrame tripId={params.tripId} tab="itinerary">
      {(preview) => <PlanPreview {...preview} answers={fromPlanLink(params)} />}
    </SuggestionFrame>
  );
}

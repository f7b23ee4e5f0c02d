import type { ReactNode } from 'react';
import { SummaryPreview } from '@/features/ai-summary/ui/SummaryPreview';
import type { PageProps } from '@/shared/navigation/routes';
import { SuggestionFrame } from './SuggestionFrame';

export function SuggestedSummaryPage({ route }: PageProps<'SuggestedSummary'>): ReactNode {
  return (
    <SuggestionFrame tripId={route.params.tripId} tab="journal">
      {(preview) => <SummaryPreview {...preview} />}
    </SuggestionFrame>
  );
}

import type { ItineraryParameters, ItineraryResult } from '@dayfarer/core/api';
import { countOf } from '@dayfarer/core/text';
import { useMemo, type ReactNode } from 'react';
import { AcceptOrDiscard } from '@/shared/ai/AcceptOrDiscard';
import { JobStatusScreen, type JobLabels } from '@/shared/ai/JobStatusScreen';
import { Notices } from '@/shared/ai/Notices';
import type { PreviewProps } from '@/shared/ai/previewProps';
import { useAiJob } from '@/shared/ai/useAiJob';
import { usePlans, useWorkspace } from '@/shared/sync';
import { StackScreen } from '@/shared/ui/StackScreen';
import { TextLink } from '@/shared/ui/TextLink';
import { useToast } from '@/shared/ui/useToast';
import { acceptDraft } from '../model/acceptDraft';
import { draftOf } from '../model/draft';
import { useAttempts, type Attempts } from '../model/useAttempts';
import { PlanDays } from './PlanDays';
import { PlanSummary } from './PlanSummary';

const JOB_LABELS: JobLabels = {
  title: 'Suggested plan',
  working: 'Building your plan',
  step: 'Choosing stops, routes and times',
  failed: 'Couldn’t build a plan',
};

export function PlanPreview({
  answers,
  ...props
}: PreviewProps & { answers: ItineraryParameters }): ReactNode {
  const attempts = useAttempts();
  const { variation, stepBack } = attempts;
  const parameters = { ...answers, variation };
  const job = useAiJob({ kind: 'itinerary', tripId: props.trip.id, parameters });
  if (job.status === 'done') return <Plan {...props} plan={job.result} attempts={attempts} />;
  return (
    <JobStatusScreen
      job={job}
      labels={JOB_LABELS}
      onCancel={variation > 0 ? stepBack : props.onLeave}
    />
  );
}

interface PlanProps extends PreviewProps {
  plan: ItineraryResult;
  attempts: Attempts;
}

function Plan({ trip, plan, attempts, onLeave }: PlanProps): ReactNode {
  const { variation, choices, choose, tryAnother } = attempts;
  const { write } = useWorkspace();
  const toast = useToast();
  const ownItems = usePlans((plans) => plans.inTrip('itineraryItem', trip.id));
  const draft = useMemo(() => draftOf(plan, choices, ownItems), [plan, choices, ownItems]);

  function accept(): void {
    const undo = acceptDraft(write, trip.id, draft, plan.currency);
    onLeave();
    toast(`${countOf(draft.newStopCount, 'stop')} added`, { undo });
  }

  return (
    <StackScreen
      title={variation === 0 ? JOB_LABELS.title : `${JOB_LABELS.title} ${variation + 1}`}
      action={plan.items.length > 0 && <TextLink label="Try another" onPress={tryAnother} />}
      scroll={false}
      footer={
        <AcceptOrDiscard canAccept={draft.newStopCount > 0} onAccept={accept} onDiscard={onLeave} />
      }
    >
      <PlanDays
        draft={draft}
        currency={plan.currency}
        onChoose={choose}
        header={
          <>
            <PlanSummary plan={plan} draft={draft} />
            <Notices notices={plan.notices} />
          </>
        }
      />
    </StackScreen>
  );
}

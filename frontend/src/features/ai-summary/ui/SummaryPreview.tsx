import type { JournalResult } from '@dayfarer/core/api';
import type { JournalEntry } from '@dayfarer/core/records';
import { useState, type ReactNode } from 'react';
import { AcceptOrDiscard } from '@/shared/ai/AcceptOrDiscard';
import { JobStatusScreen, type JobLabels } from '@/shared/ai/JobStatusScreen';
import { Notices } from '@/shared/ai/Notices';
import type { PreviewProps } from '@/shared/ai/previewProps';
import { ResultCard } from '@/shared/ai/ResultCard';
import { useAiJob } from '@/shared/ai/useAiJob';
import { useServices } from '@/shared/services';
import { usePlans, useWorkspace } from '@/shared/sync';
import { Button } from '@/shared/ui/Button';
import { Dialog } from '@/shared/ui/Dialog';
import { StackScreen } from '@/shared/ui/StackScreen';
import { Text } from '@/shared/ui/Text';
import { useToast } from '@/shared/ui/useToast';
import { addSummary, earlierSummary, isEdited, replaceSummary } from '../model/summaries';

const JOB_LABELS: JobLabels = {
  title: 'Suggested summary',
  working: 'Writing your summary',
  step: 'Reading your plans and entries',
  failed: 'Couldn’t write a summary',
};

export function SummaryPreview(props: PreviewProps): ReactNode {
  const job = useAiJob({ kind: 'journal', tripId: props.trip.id });
  if (job.status === 'done') return <Summary {...props} result={job.result} />;
  return <JobStatusScreen job={job} labels={JOB_LABELS} onCancel={props.onLeave} />;
}

function Summary({ trip, result, onLeave }: PreviewProps & { result: JournalResult }): ReactNode {
  const editor = { write: useWorkspace().write, newId: useServices().newId };
  const toast = useToast();
  const earlier = usePlans((plans) => earlierSummary(plans.inTrip('journalEntry', trip.id)));
  const [isAsking, setIsAsking] = useState(false);
  const mustAsk = !!earlier && isEdited(earlier);

  function save(inPlaceOf?: JournalEntry): void {
    const undo = inPlaceOf
      ? replaceSummary(editor, inPlaceOf, result.text)
      : addSummary(editor, trip.id, result.text);
    setIsAsking(false);
    onLeave();
    toast(inPlaceOf ? 'Summary replaced' : 'Summary added', { undo });
  }

  return (
    <StackScreen
      title={JOB_LABELS.title}
      footer={
        <AcceptOrDiscard
          onAccept={() => (mustAsk ? setIsAsking(true) : save(earlier))}
          onDiscard={onLeave}
        />
      }
    >
      <ResultCard title={trip.name}>
        <Text selectable testID="ai-summary-text">
          {result.text}
        </Text>
      </ResultCard>
      <Notices notices={result.notices} />
      <Text variant="secondary" className="px-3.5 pt-3">
        {earlier && !mustAsk
          ? 'It replaces the earlier summary in your journal, where you can edit it.'
          : 'It goes at the top of your journal, where you can edit it.'}
      </Text>
      {isAsking && (
        <Dialog
          title="Replace the edited summary?"
          message="The summary in the journal has changes that this one doesn’t."
          onClose={() => setIsAsking(false)}
        >
          <Button label="Keep both" onPress={() => save()} />
          <Button variant="outlined" label="Replace it" onPress={() => save(earlier)} />
          <Button variant="text" label="Cancel" onPress={() => setIsAsking(false)} />
        </Dialog>
      )}
    </StackScreen>
  );
}

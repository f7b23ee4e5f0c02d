import type { PackingResult, TripStyle } from '@dayfarer/core/api';
import { missingFrom } from '@dayfarer/core/packing';
import { getTemperatureUnit } from '@dayfarer/core/temperature';
import { countOf } from '@dayfarer/core/text';
import { useCallback, useState, type ComponentType, type ReactNode } from 'react';
import { AcceptOrDiscard } from '@/shared/ai/AcceptOrDiscard';
import { JobStatusScreen, type JobLabels } from '@/shared/ai/JobStatusScreen';
import { Notices } from '@/shared/ai/Notices';
import type { PreviewProps } from '@/shared/ai/previewProps';
import { ResultCard } from '@/shared/ai/ResultCard';
import { useAiJob } from '@/shared/ai/useAiJob';
import { deviceLocale } from '@/shared/format/deviceLocale';
import { usePlans, useWorkspace } from '@/shared/sync';
import { StackScreen } from '@/shared/ui/StackScreen';
import { Text } from '@/shared/ui/Text';
import { useToast } from '@/shared/ui/useToast';
import { climateNotesOf, mergeSuggestions, type Climate } from '../model/suggestions';
import { SuggestedItems } from './SuggestedItems';

const JOB_LABELS: JobLabels = {
  title: 'Suggested packing',
  working: 'Making your list',
  step: 'Checking the weather and your plans',
  failed: 'Couldn’t make a list',
};

interface PackingPreviewProps extends PreviewProps {
  /** Draws the weather as the packing list will. */
  ClimateNotes: ComponentType<{ notes: readonly Climate[] }>;
}

export function PackingPreview({
  tripStyle,
  ...props
}: PackingPreviewProps & { tripStyle: TripStyle | undefined }): ReactNode {
  const job = useAiJob({
    kind: 'packing',
    tripId: props.trip.id,
    parameters: { style: tripStyle, temperatureUnit: getTemperatureUnit(deviceLocale.regionCode) },
  });
  if (job.status === 'done') return <Suggestions {...props} result={job.result} />;
  return <JobStatusScreen job={job} labels={JOB_LABELS} onCancel={props.onLeave} />;
}

function Suggestions(props: PackingPreviewProps & { result: PackingResult }): ReactNode {
  const { trip, result, ClimateNotes, onLeave } = props;
  const workspace = useWorkspace();
  const toast = useToast();
  const list = usePlans((plans) => plans.inTrip('packingItem', trip.id));
  const [deselectedNames, setDeselectedNames] = useState<readonly string[]>([]);
  const choose = useCallback((name: string, isSelected: boolean) => {
    setDeselectedNames((names) =>
      isSelected ? names.filter((other) => other !== name) : [...names, name]
    );
  }, []);

  const climate = climateNotesOf(trip.id, result);
  const missing = missingFrom(list, result.items);
  const selected = missing.filter(({ name }) => !deselectedNames.includes(name));
  const count = countOf(selected.length, 'item');

  function accept(): void {
    const undo = mergeSuggestions(workspace, trip.id, selected, climate);
    onLeave();
    if (selected.length > 0) toast(`${count} added`, { undo });
  }

  return (
    <StackScreen
      title={JOB_LABELS.title}
      footer={
        <AcceptOrDiscard
          label={selected.length > 0 ? `Add ${count}` : 'Done'}
          onAccept={accept}
          onDiscard={onLeave}
        />
      }
    >
      <ResultCard
        title={missing.length > 0 ? countOf(missing.length, 'suggestion') : 'Nothing is missing'}
      >
        <Text variant="secondary">{introOf(missing.length, result.items.length)}</Text>
      </ResultCard>
      <ClimateNotes notes={climate} />
      <Notices notices={result.notices} />
      <SuggestedItems suggestions={missing} deselectedNames={deselectedNames} onChoose={choose} />
    </StackScreen>
  );
}

function introOf(missing: number, suggested: number): string {
  if (missing === 0) return 'Your list already has everything that this trip calls for.';
  const advice = 'Untick what you don’t need.';
  if (missing === suggested) return advice;
  return `${advice} ${countOf(suggested - missing, 'more is', 'more are')} on your list already.`;
}

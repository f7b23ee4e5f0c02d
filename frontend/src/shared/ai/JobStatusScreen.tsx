import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { StackScreen } from '@/shared/ui/StackScreen';
import { Text } from '@/shared/ui/Text';
import { ProgressSteps } from '@/shared/ui/ProgressSteps';
import type { JobProgress } from './runJob';
import type { UnfinishedJob } from './useAiJob';

const STAGES: JobProgress['stage'][] = ['sending', 'queued', 'running'];

export interface JobLabels {
  /** Of the screen: "Suggested plan". */
  title: string;
  /** "Building your plan". */
  working: string;
  /** What the server does: "Choosing stops, routes and times". */
  step: string;
  /** "Couldn’t build a plan". */
  failed: string;
}

interface JobStatusScreenProps {
  job: UnfinishedJob;
  labels: JobLabels;
  onCancel: () => void;
}

/** Stands where a preview will be, while its job runs or after it has failed. */
export function JobStatusScreen({ job, labels, onCancel }: JobStatusScreenProps): ReactNode {
  if (job.status === 'failed') {
    return (
      <StackScreen
        title={labels.title}
        footer={<Button variant="outlined" label="Cancel" onPress={onCancel} />}
      >
        <EmptyState
          icon={job.isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
          tint="bad"
          title={labels.failed}
          message={job.message}
          action={{ label: 'Retry', onPress: job.retry }}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen title={labels.title}>
      <View className="gap-3 pt-1">
        <ProgressSteps
          title={labels.working}
          steps={['Sending your latest changes', 'Waiting for a turn', labels.step]}
          current={STAGES.indexOf(job.progress.stage)}
          share={job.progress.share}
          onCancel={onCancel}
        />
        <Text variant="secondary" className="text-center">
          Nothing is added to the trip until you have seen it.
        </Text>
      </View>
    </StackScreen>
  );
}

import type { AiJobInput, AiJobKind, AiResult } from '@dayfarer/core/api';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useId, useState } from 'react';
import { hasCode, messageOf } from '@/shared/api';
import { usePremiumGate } from '@/shared/premium/usePremiumGate';
import { useWorkspace } from '@/shared/sync';
import { runJob, type JobProgress } from './runJob';

export type UnfinishedJob =
  | { status: 'working'; progress: JobProgress }
  | { status: 'failed'; message: string; isOffline: boolean; retry: () => void };

type JobState<Result> = UnfinishedJob | { status: 'done'; result: Result };

/** Runs a job while its screen is open, and another whenever `input` changes. */
export function useAiJob<Kind extends AiJobKind>(
  input: AiJobInput & { kind: Kind }
): JobState<AiResult<Kind>> {
  const workspace = useWorkspace();
  const gate = usePremiumGate('ai');
  const [progress, setProgress] = useState<JobProgress>({ stage: 'sending', share: 0 });
  // The trip changes between visits, so a result serves only the screen that asked for it.
  const visit = useId();
  const {
    data: job,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['ai-job', visit, input],
    queryFn: ({ signal }) => runJob(workspace, input, { signal, onProgress: setProgress }),
    staleTime: Infinity,
    refetchOnWindowFocus: false,
  });

  const retry = (): void => void refetch();
  const offerPremium = useEffectEvent((refusal: unknown) =>
    gate.handlePremiumError(refusal, retry)
  );
  useEffect(() => void offerPremium(error), [error]);

  if (isFetching) return { status: 'working', progress };
  if (!error && job?.result) return { status: 'done', result: job.result as AiResult<Kind> };
  const message = (!error && job?.error) || messageOf(error);
  return { status: 'failed', message, isOffline: hasCode(error, 'unreachable'), retry };
}

import { randomUUID } from 'node:crypto';
import type { AiJob, AiJobRequest } from '@dayfarer/core/api';
import { checkOwnerIsPremium } from '@dayfarer/core/premium';
import { ApiError } from '../../../common/errors';
import { DAY_MS, MINUTE_MS } from '../../../common/time';
import type { Services, Stores } from '../../../services';
import { spendQuota, type Quota } from '../../quotas';
import { lockScopes, readAccount } from '../../records';
import { requireTrip } from '../../trips';
import { isOverdue, TIMED_OUT } from './deadline';
import { isFinished, type StoredAiJob } from './store';

const AI_JOB_QUOTA: Quota = {
  name: 'ai-jobs',
  max: 60,
  windowMs: 60 * MINUTE_MS,
  message: 'You have asked for many suggestions in a short time.',
};

export function startAiJob(
  services: Services,
  userId: string,
  request: AiJobRequest
): Promise<AiJob> {
  const now = services.clock();
  return services.transaction(async (tx) => {
    await lockScopes(tx, { userId, tripIds: [request.tripId] });
    await requireAiAccess(tx, userId, request.tripId);
    await spendQuota(tx, AI_JOB_QUOTA, userId, now);

    const job: StoredAiJob = {
      ...request,
      id: randomUUID(),
      userId,
      createdAt: now.toISOString(),
      status: 'queued',
      progress: 0,
      result: null,
      error: null,
    };
    await tx.aiJobs.add(job);
    await tx.jobs.add('runAiJob', { aiJobId: job.id });
    await tx.jobs.add(
      'removeAiJob',
      { aiJobId: job.id },
      { runAt: new Date(now.getTime() + DAY_MS) }
    );
    return toAiJob(job);
  });
}

export async function readAiJob(
  { stores, clock }: Services,
  userId: string,
  id: string
): Promise<AiJob> {
  const job = await requireJob(stores, id);
  await requireAiAccess(stores, userId, job.tripId);
  if (isFinished(job) || !isOverdue(job, clock())) return toAiJob(job);

  // Its server may have died, so whoever asks first ends it.
  await stores.aiJobs.updateUnfinished(id, TIMED_OUT);
  return toAiJob(await requireJob(stores, id));
}

async function requireJob(stores: Stores, id: string): Promise<StoredAiJob> {
  const job = await stores.aiJobs.find(id);
  if (!job)
    throw new ApiError('not_found', 'This suggestion is no longer there. Ask for a new one.');
  return job;
}

async function requireAiAccess(stores: Stores, userId: string, tripId: string): Promise<void> {
  const trip = await requireTrip(stores, userId, tripId);
  const account = await readAccount(stores, userId);
  if (!account.isPremium) {
    throw new ApiError('premium_required', 'The AI tools are part of Premium.');
  }
  const problem = checkOwnerIsPremium(trip, account);
  if (problem) throw new ApiError(problem.code, problem.message);
}

function toAiJob({ id, tripId, kind, status, progress, result, error }: StoredAiJob): AiJob {
  return { id, tripId, kind, status, progress, result, error } as AiJob;
}

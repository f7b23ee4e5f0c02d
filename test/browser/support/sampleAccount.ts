import { samplePlans } from '../../../dev/samples';
import type { TestUser } from '../../support/apiClient';
import { newTrip } from '../../support/changes';
import { attachFile } from '../../support/files';

/** Gives `user` the sample plans, a document and an invite from `inviter`. Returns route params. */
export async function seedSampleAccount(user: TestUser, inviter: TestUser, now: Date) {
  const changes = samplePlans(user.id, 'UTC', now);
  const trip = changes.find(({ kind }) => kind === 'trip')!;
  const subtask = changes.find(({ kind }) => kind === 'subtask')!;
  await user.save(...changes);
  await attachFile(user, trip, { fileName: 'booking.pdf', dayDate: trip.fields.startDate });

  const sharedTrip = newTrip({ name: 'Oslo' });
  await inviter.save(sharedTrip);
  const invite = await inviter.request('POST', `/trips/${sharedTrip.id}/invites`, {
    email: user.email,
  });
  return { tripId: trip.id, taskId: subtask.fields.taskId, inviteId: invite.body.id };
}

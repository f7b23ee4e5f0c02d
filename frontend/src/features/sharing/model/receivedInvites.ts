import { receivedInviteSchema, type ReceivedInvite } from '@dayfarer/core/api';
import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { hasCode, messageOf } from '@/shared/api';
import { useWorkspace } from '@/shared/sync';
import { useToast } from '@/shared/ui/useToast';
import { useInviteList } from './useInviteList';

const RECEIVED_INVITES = ['received-invites'];

export type InviteAnswer = 'accept' | 'decline';

export function useReceivedInvites(): UseQueryResult<ReceivedInvite[]> {
  const { api } = useWorkspace();
  return useInviteList(RECEIVED_INVITES, () =>
    api.fetch(receivedInviteSchema.array(), { url: '/invites' })
  );
}

/** By the time of `onAnswered`, an accepted trip is on the device. */
export function useAnswering(
  { id }: ReceivedInvite,
  onAnswered: (answer: InviteAnswer) => void
): UseMutationResult<void, Error, InviteAnswer> {
  const { api, syncNow } = useWorkspace();
  const queries = useQueryClient();
  const toast = useToast();

  function forgetInvite(): void {
    queries.setQueryData<ReceivedInvite[]>(RECEIVED_INVITES, (invites) =>
      invites?.filter((invite) => invite.id !== id)
    );
  }

  return useMutation({
    async mutationFn(answer) {
      if (answer === 'decline') return api.send({ method: 'DELETE', url: `/invites/${id}` });
      await api.send({ method: 'POST', url: `/invites/${id}/accept`, data: {} });
      await syncNow();
    },
    onSuccess(_, answer) {
      toast(answer === 'accept' ? 'You joined the trip' : 'Invite declined');
      onAnswered(answer);
      forgetInvite();
    },
    onError(error) {
      if (!hasCode(error, 'not_found', 'conflict')) return;
      toast(messageOf(error));
      forgetInvite();
    },
  });
}

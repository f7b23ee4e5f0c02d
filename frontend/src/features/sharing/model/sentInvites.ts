import { inviteSchema, type Invite } from '@dayfarer/core/api';
import type { Trip } from '@dayfarer/core/records';
import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { messageOf } from '@/shared/api';
import { useWorkspace } from '@/shared/sync';
import { useToast } from '@/shared/ui/useToast';
import { useInviteList } from './useInviteList';

const SENT_INVITES = 'sent-invites';

export function useSentInvites({ id, memberIds }: Trip): UseQueryResult<Invite[]> {
  const { api, plans } = useWorkspace();
  const query = useInviteList([SENT_INVITES, id], async () =>
    plans().isOnServer('trip', { id })
      ? api.fetch(inviteSchema.array(), { url: `/trips/${id}/invites` })
      : []
  );
  const { refetch } = query;
  // Whoever has just joined is no longer pending.
  useEffect(() => void refetch({ cancelRefetch: false }), [refetch, memberIds.length]);
  return query;
}

export function useInviting(tripId: string): UseMutationResult<void, Error, string> {
  const { api, syncNow } = useWorkspace();
  const queries = useQueryClient();
  return useMutation({
    async mutationFn(email) {
      // The mail names the trip, which may be new or renamed on this device.
      await syncNow();
      await api.send({ method: 'POST', url: `/trips/${tripId}/invites`, data: { email } });
    },
    onSettled: () => queries.invalidateQueries({ queryKey: [SENT_INVITES] }),
  });
}

export function useRevoking(): UseMutationResult<void, Error, Invite> {
  const { api } = useWorkspace();
  const queries = useQueryClient();
  const toast = useToast();
  return useMutation({
    mutationFn: ({ id }) => api.send({ method: 'DELETE', url: `/invites/${id}` }),
    onSuccess: () => toast('Invite revoked'),
    onError: (error) => toast(messageOf(error)),
    onSettled: () => queries.invalidateQueries({ queryKey: [SENT_INVITES] }),
  });
}

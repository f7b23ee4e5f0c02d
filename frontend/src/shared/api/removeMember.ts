import type { Ref } from '@dayfarer/core/records';
import type { Api } from './apiClient';
import { hasCode } from './ApiError';

/** Also resolves if the trip is deleted, or the caller is no longer in it. */
export async function removeMember(
  api: Api,
  { tripId, id }: Ref<'traveller'>,
  signal?: AbortSignal
): Promise<void> {
  try {
    await api.send({ method: 'DELETE', url: `/trips/${tripId}/members/${id}`, signal });
  } catch (error) {
    if (!hasCode(error, 'not_found')) throw error;
  }
}

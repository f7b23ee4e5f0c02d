import type { Trip } from '@dayfarer/core/records';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { readJson, writeJson } from '@/shared/services';
import { useWorkspace } from '@/shared/sync';

/** Remembers on this device that a trip's prompt was closed. New dates bring it back. */
export function useDismissal({ id, endDate }: Trip): { isShown: boolean; dismiss: () => void } {
  const { cache } = useWorkspace();
  const queries = useQueryClient();
  const key = `dismissed-trips/${id}/${endDate}`;
  const { data: isDismissed, isPending } = useQuery({
    queryKey: [key],
    queryFn: () => readJson(cache, key, z.boolean()),
    staleTime: Infinity,
  });
  const { mutate } = useMutation({
    onMutate: () => queries.setQueryData([key], true),
    mutationFn: () => writeJson(cache, key, true),
  });
  return { isShown: !isPending && !isDismissed, dismiss: () => mutate() };
}

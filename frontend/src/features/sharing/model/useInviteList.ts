import { useFocusEffect } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useServices } from '@/shared/services';

const REFRESH_MS = 30_000;

/** Invites do not sync, so a list of them is asked for again while its screen is in front. */
export function useInviteList<Item>(
  queryKey: readonly string[],
  queryFn: () => Promise<Item[]>
): UseQueryResult<Item[]> {
  const { deviceStatus } = useServices();
  const query = useQuery({ queryKey, queryFn });
  const { refetch } = query;

  useFocusEffect(
    useCallback(() => {
      const refreshIf = (isDue: boolean): void => {
        if (isDue) void refetch({ cancelRefetch: false });
      };
      const timer = setInterval(() => refreshIf(deviceStatus.isForeground()), REFRESH_MS);
      const stops = [
        deviceStatus.onForegroundChange(refreshIf),
        deviceStatus.onNetworkChange(refreshIf),
      ];
      refreshIf(true);
      return () => {
        clearInterval(timer);
        for (const stop of stops) stop();
      };
    }, [deviceStatus, refetch])
  );
  return query;
}

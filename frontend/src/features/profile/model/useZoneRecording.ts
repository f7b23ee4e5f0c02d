import { useEffect } from 'react';
import { useWorkspace } from '@/shared/sync';
import { deviceTimeZone } from '@/shared/time/deviceTimeZone';
import { watchClock } from '@/shared/time/watchClock';
import { recordZone } from './recordZone';

export function useZoneRecording(): void {
  const workspace = useWorkspace();
  useEffect(() => {
    // If storage fails, the next minute tries again.
    const check = (): void => void recordZone(workspace, deviceTimeZone()).catch(() => undefined);
    check();
    return watchClock(check);
  }, [workspace]);
}

import { useEffect, useEffectEvent, useRef } from 'react';
import { takeInterruptedAction } from '@/shared/premium/interruptedAction';
import { useWorkspace } from '@/shared/sync';
import { useToast } from '@/shared/ui/useToast';

/** However Premium arrives, leaves the Paywall and goes on with what the user was doing. */
export function useResumeWhenPremium(leave: () => void): void {
  const workspace = useWorkspace();
  const toast = useToast();
  const interrupted = useRef<() => void>(undefined);
  const resume = useEffectEvent(() => {
    leave();
    toast('Premium is on. Enjoy!');
    interrupted.current?.();
  });

  useEffect(() => {
    interrupted.current ??= takeInterruptedAction();
    return workspace.local.subscribe((now, before) => {
      if (now.plans.account.isPremium && !before.plans.account.isPremium) resume();
    });
  }, [workspace]);
}

import { useEffect, useEffectEvent } from 'react';
import { setInterruptedAction, takeInterruptedAction } from '@/shared/premium/interruptedAction';
import { useWorkspace } from '@/shared/sync';
import { useToast } from '@/shared/ui/useToast';

/** However Premium arrives, leaves the Paywall and goes on with what the user was doing. */
export function useResumeWhenPremium(leave: () => void): void {
  const workspace = useWorkspace();
  const toast = useToast();
  const resume = useEffectEvent(() => {
    const interruptedAction = takeInterruptedAction();
    leave();
    toast('Premium is on. Enjoy!');
    interruptedAction?.();
  });

  useEffect(
    () =>
      workspace.local.subscribe((now, before) => {
        if (now.plans.account.isPremium && !before.plans.account.isPremium) resume();
      }),
    [workspace]
  );

  // Otherwise a later purchase, even by another account, would run the abandoned action.
  useEffect(() => () => setInterruptedAction(undefined), []);
}

import { checkOwnerIsPremium } from '@dayfarer/core/premium';
import type { Trip } from '@dayfarer/core/records';
import { useNavigation } from '@react-navigation/native';
import { hasCode } from '../api';
import type { Perk } from '../navigation/routes';
import { useWorkspace } from '../sync';
import { useToast } from '../ui/useToast';
import { setInterruptedAction } from './interruptedAction';

interface PremiumGate {
  /** Runs `action` now for a Premium user, and for anyone else once they have bought it. */
  runIfPremium(action: () => void): void;
  /**
   * For a call that the user just made. If the server asked for Premium, this opens the Paywall,
   * runs `retry` after a purchase, and returns true. Any other error is the caller's to show.
   */
  handlePremiumError(error: unknown, retry: () => void): boolean;
}

/** Given a trip, its owner must be Premium too. */
export function usePremiumGate(perk: Perk, trip?: Trip): PremiumGate {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const toast = useToast();

  function openPaywall(action: () => void): void {
    setInterruptedAction(action);
    navigation.navigate('Paywall', { perk });
  }

  return {
    runIfPremium(action) {
      const { account } = workspace.plans();
      const problem = trip && checkOwnerIsPremium(trip, account);
      // This comes first, so that nobody is sold a plan that would not help them.
      if (problem?.code === 'owner_not_premium') toast(problem.message);
      else if (account.isPremium) action();
      else openPaywall(action);
    },
    handlePremiumError(error, retry) {
      if (!hasCode(error, 'premium_required')) return false;
      openPaywall(retry);
      return true;
    },
  };
}

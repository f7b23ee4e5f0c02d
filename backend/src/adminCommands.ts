import { emailSchema } from '@dayfarer/core/records';
import { recordSessionGap } from './modules/auth';
import { endPremium, grantPremium } from './modules/billing';
import { readAccount } from './modules/records';
import type { Services, Transaction } from './services';

export interface AdminCommand {
  /** The names of its arguments, for the usage text. */
  argumentNames: string[];
  summary: string;
  /** Returns what to print. An error's message is printed instead, and the exit code is 1. */
  run(services: Services, ...values: string[]): Promise<string>;
}

export const ADMIN_COMMANDS: Record<string, AdminCommand> = {
  'grant-premium': {
    argumentNames: ['EMAIL'],
    summary: 'Gives an account Premium, with no end date.',
    run: (services, email) => changePlan(services, email, grantPremium),
  },
  'end-premium': {
    argumentNames: ['EMAIL'],
    summary: 'Ends the Premium that was granted to an account.',
    run: (services, email) => changePlan(services, email, endPremium),
  },
  'renew-epoch': {
    argumentNames: [],
    summary: 'Invalidates all sync cursors. Run it after a restore, before any server starts.',
    async run({ stores, clock }) {
      await recordSessionGap(stores, clock());
      await stores.scopes.renewEpoch();
      return 'Renewed the sync epoch. Every device will do a full pull.';
    },
  },
};

function changePlan(
  services: Services,
  typedEmail: string,
  change: (tx: Transaction, userId: string, now: Date) => Promise<void>
): Promise<string> {
  const email = emailSchema.safeParse(typedEmail).data;
  return services.transaction(async (tx) => {
    const userId = email && (await tx.accounts.findIdByEmail(email));
    if (!userId) throw new Error(`No account has the address ${typedEmail}.`);
    await change(tx, userId, services.clock());
    const { isPremium, premiumSource, premiumUntil } = await readAccount(tx, userId);
    if (premiumUntil)
      return `${email} has paid ${premiumSource} for Premium until ${premiumUntil}.`;
    return isPremium ? `${email} has Premium.` : `${email} is on the free plan.`;
  });
}

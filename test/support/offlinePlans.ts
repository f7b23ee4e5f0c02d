import { randomUUID } from 'node:crypto';
import { openEngine } from '../sync/support/engine';

/** A device's `plans()` and `write` with no server behind them, for rules that read plans. */
export function openOfflinePlans() {
  const user = { id: randomUUID(), displayName: 'Mia Ode' };
  return openEngine(null, { id: user.id, session: { user } }, { now: Date.now });
}

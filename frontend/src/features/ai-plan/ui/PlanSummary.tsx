import type { ItineraryResult } from '@dayfarer/core/api';
import { signOf } from '@dayfarer/core/money';
import { countOf } from '@dayfarer/core/text';
import type { ReactNode } from 'react';
import { ResultCard } from '@/shared/ai/ResultCard';
import { formatRoughAmount } from '@/shared/format/money';
import { Pill } from '@/shared/ui/Pill';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Text } from '@/shared/ui/Text';
import { budgetFit, type BudgetFit } from '../model/budgetFit';
import type { Draft } from '../model/draft';

const CAUTION = 'Prices are estimates; check opening hours before you go.';

export function PlanSummary({ plan, draft }: { plan: ItineraryResult; draft: Draft }): ReactNode {
  if (plan.items.length === 0) {
    return (
      <ResultCard title="Nothing to add">
        <Text variant="secondary">
          Your days are already full. For new ideas, remove some stops and build again.
        </Text>
      </ResultCard>
    );
  }
  const fit = budgetFit(plan, draft.cost);
  const setAside = setAsideSentence(plan);
  return (
    <ResultCard
      title={`${countOf(draft.days.length, 'day')}, ${countOf(draft.newStopCount, 'stop')}`}
      verdict={<Verdict fit={fit} currency={plan.currency} />}
    >
      {fit.status !== 'noBudget' && (
        <ProgressBar
          label="Share of the remaining budget"
          share={fit.status === 'within' ? fit.share : 1}
          tone={fit.status === 'within' ? 'brand' : 'bad'}
          className="mt-1"
        />
      )}
      <Text variant="secondary">
        {[costSentence(fit, draft.cost, plan.currency), setAside, CAUTION]
          .filter(Boolean)
          .join(' ')}
      </Text>
    </ResultCard>
  );
}

function Verdict({ fit, currency }: { fit: BudgetFit; currency: string }): ReactNode {
  switch (fit.status) {
    case 'noBudget':
      return null;
    case 'within':
      return <Pill tint="good" icon="check" label="Within budget" />;
    case 'usedUp':
      return <Pill tint="bad" label="Over budget" />;
    case 'over':
      return <Pill tint="bad" label={`${formatRoughAmount(fit.by, currency)} over`} />;
  }
}

function costSentence(fit: BudgetFit, cost: string, currency: string): string {
  const about = `About ${formatRoughAmount(cost, currency)}`;
  if (fit.status === 'noBudget') return `${about} in all.`;
  if (fit.status === 'usedUp') return `${about}, with nothing left of the budget.`;
  return `${about} of the ${formatRoughAmount(fit.left, currency)} left.`;
}

/** Explains why less is left here than on the Expenses tab. */
function setAsideSentence({ budget, currency }: ItineraryResult): string | null {
  if (!budget) return null;
  const parts = [
    { amount: budget.forLodging, purpose: 'nights not yet paid' },
    { amount: budget.forExistingItems, purpose: 'stops already planned' },
  ]
    .filter(({ amount }) => signOf(amount) > 0)
    .map(({ amount, purpose }) => `${formatRoughAmount(amount, currency)} for ${purpose}`);
  return parts.length > 0 ? `That is after ${parts.join(' and ')}.` : null;
}

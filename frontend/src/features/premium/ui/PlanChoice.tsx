import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Plan } from '@/shared/services';
import { classes } from '@/shared/ui/classes';
import { Icon } from '@/shared/ui/Icon';
import { Pill } from '@/shared/ui/Pill';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { percentSaved, PERIOD_NAMES, priceLine } from '../model/plans';

interface PlanChoiceProps {
  plans: readonly Plan[];
  value: Plan;
  onChange: (plan: Plan) => void;
}

export function PlanChoice({ plans, value, onChange }: PlanChoiceProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Plan" className="gap-2">
      {plans.map((plan) => {
        const isChosen = plan.id === value.id;
        const saved = percentSaved(plan, plans);
        return (
          <Touchable
            key={plan.id}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(plan)}
            className={classes(
              'flex-row items-center gap-3 rounded-card border-[1.5px] bg-panel px-3.5 py-3',
              isChosen ? 'border-brand' : 'border-line'
            )}
          >
            <Icon
              name={isChosen ? 'check-circle' : 'circle-outline'}
              size={24}
              tone={isChosen ? 'brand' : 'quiet'}
            />
            <View className="flex-1">
              <Text weight="semibold">{PERIOD_NAMES[plan.period]}</Text>
              <Text variant="secondary">{priceLine(plan)}</Text>
            </View>
            {saved > 0 && <Pill tint="good" label={`Save ${saved}%`} />}
          </Touchable>
        );
      })}
    </View>
  );
}

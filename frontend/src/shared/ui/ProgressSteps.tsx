import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { ProgressBar } from './ProgressBar';
import { Spinner } from './Spinner';
import { Text } from './Text';

interface ProgressStepsProps {
  title: string;
  steps: readonly string[];
  /** The index of the step under way. */
  current: number;
  /** How much of that step is done, from 0 to 1, where the work can tell. */
  share?: number;
  onCancel: () => void;
}

/** Long work, shown as the steps that it really goes through. */
export function ProgressSteps({
  title,
  steps,
  current,
  share,
  onCancel,
}: ProgressStepsProps): ReactNode {
  return (
    <Card className="gap-4 p-4">
      <Text role="heading" aria-level={2} variant="section">
        {title}
      </Text>
      <View aria-live="polite" className="gap-3">
        {steps.map((step, index) => (
          <View key={step} className="flex-row items-center gap-3">
            <View className="h-6 w-6 items-center justify-center">
              {index < current && <Icon name="check-circle" tone="good" />}
              {index === current && <Spinner label={step} />}
              {index > current && <Icon name="circle-outline" tone="quiet" />}
            </View>
            <Text
              tone={index > current ? 'quiet' : 'text'}
              weight={index === current ? 'semibold' : 'regular'}
              className="flex-1"
            >
              {step}
            </Text>
          </View>
        ))}
      </View>
      {share !== undefined && <ProgressBar label={title} share={share} />}
      <Button variant="outlined" label="Cancel" onPress={onCancel} />
    </Card>
  );
}

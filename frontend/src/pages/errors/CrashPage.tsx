import type { ReactNode } from 'react';
import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Screen } from '@/shared/ui/Screen';

interface CrashPageProps {
  onRetry: () => void;
  onBack?: () => void;
}

export function CrashPage({ onRetry, onBack }: CrashPageProps): ReactNode {
  return (
    <Screen
      testID="app-crash-screen"
      footer={onBack && <Button variant="outlined" label="Go back" onPress={onBack} />}
    >
      <EmptyState
        icon="alert-circle-outline"
        tint="bad"
        title="Something went wrong"
        message="This screen could not be shown. Your saved plans are safe. If it keeps happening, close Dayfarer and open it again."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </Screen>
  );
}

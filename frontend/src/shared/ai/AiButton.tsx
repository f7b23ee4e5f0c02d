import type { Trip } from '@dayfarer/core/records';
import type { ReactNode } from 'react';
import { NEEDS_CONNECTION } from '@/shared/api';
import { usePremiumGate } from '@/shared/premium/usePremiumGate';
import { useIsOnline } from '@/shared/sync';
import { Button } from '@/shared/ui/Button';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';

interface AiButtonProps {
  label: string;
  trip: Trip;
  /** A free user meets the Paywall first. */
  onStart: () => void;
}

/** The way into an AI tool, for a footer. */
export function AiButton({ label, trip, onStart }: AiButtonProps): ReactNode {
  const gate = usePremiumGate('ai', trip);
  const isOnline = useIsOnline();
  return (
    <>
      <Button
        label={label}
        icon="creation"
        disabled={!isOnline}
        onPress={() => gate.runIfPremium(onStart)}
      />
      {!isOnline && (
        <Text role="status" variant="secondary" className="text-center">
          <Icon name="cloud-off-outline" size={14} tone="quiet" /> {NEEDS_CONNECTION}
        </Text>
      )}
    </>
  );
}

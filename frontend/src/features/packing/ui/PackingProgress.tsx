import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Text } from '@/shared/ui/Text';
import { TextLink } from '@/shared/ui/TextLink';
import type { Progress } from '../model/checklist';

interface PackingProgressProps extends Progress {
  hidePacked: boolean;
  onHidePacked: (hidePacked: boolean) => void;
}

export function PackingProgress({
  packed,
  total,
  hidePacked,
  onHidePacked,
}: PackingProgressProps): ReactNode {
  return (
    <View className="gap-1.5 pt-1">
      <View className="flex-row items-center gap-3">
        <Text weight="semibold" className="flex-1">{`${packed} of ${total} packed`}</Text>
        {(packed > 0 || hidePacked) && (
          <TextLink
            label={hidePacked ? 'Show packed' : 'Hide packed'}
            tone="quiet"
            onPress={() => onHidePacked(!hidePacked)}
          />
        )}
      </View>
      <ProgressBar
        label="Packed"
        share={packed / total}
        tone={packed === total ? 'good' : 'brand'}
      />
    </View>
  );
}

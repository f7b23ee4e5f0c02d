import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/shared/ui/Card';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';

interface ResultCardProps {
  title: string;
  /** A pill beside the title. */
  verdict?: ReactNode;
  children: ReactNode;
}

/** The card that opens a preview. */
export function ResultCard({ title, verdict, children }: ResultCardProps): ReactNode {
  return (
    <Card padded className="gap-2" testID="ai-preview-summary">
      <View className="flex-row flex-wrap items-center gap-2">
        <Icon name="creation" tone="brand" />
        <Text role="heading" aria-level={2} variant="section" className="min-w-32 flex-1">
          {title}
        </Text>
        {verdict}
      </View>
      {children}
    </Card>
  );
}

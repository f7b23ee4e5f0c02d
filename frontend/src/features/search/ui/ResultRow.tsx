import type { ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from '@/shared/ui/classes';
import type { IconName } from '@/shared/ui/Icon';
import { IconTile } from '@/shared/ui/IconTile';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import type { Span } from '../model/highlight';
import type { Result } from '../model/results';

interface ResultRowProps {
  result: Result;
  icon: IconName;
  onPress: () => void;
}

export function ResultRow({ result, icon, onPress }: ResultRowProps): ReactNode {
  const { title, excerpt, context, isDone } = result;
  return (
    <Touchable
      feedback="fill"
      onPress={onPress}
      className="flex-row items-center gap-3 px-3.5 py-2.5"
    >
      <IconTile icon={isDone ? 'check' : icon} />
      <View className="flex-1">
        <Text
          numberOfLines={2}
          tone={isDone ? 'quiet' : 'text'}
          className={classes(isDone && 'line-through')}
        >
          <Marked spans={title} variant="body" />
        </Text>
        {excerpt && (
          <Text variant="secondary" tone="text" numberOfLines={2}>
            <Marked spans={excerpt} variant="secondary" />
          </Text>
        )}
        <Text variant="secondary" numberOfLines={1}>
          {context}
        </Text>
      </View>
    </Touchable>
  );
}

function Marked({ spans, variant }: { spans: Span[]; variant: 'body' | 'secondary' }): ReactNode {
  return spans.map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text
        key={index}
        variant={variant}
        weight="semibold"
        tone="brandText"
        testID="search-results-match"
      >
        {text}
      </Text>
    ) : (
      text
    )
  );
}

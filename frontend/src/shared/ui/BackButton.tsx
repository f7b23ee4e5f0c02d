import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconButton } from './IconButton';
import type { Tone } from './tones';

export function BackButton({ tone }: { tone?: Tone }): ReactNode {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-left"
      size={28}
      tone={tone}
      label="Back"
      onPress={() => navigation.goBack()}
    />
  );
}

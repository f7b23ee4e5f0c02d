import { LIMITS } from '@dayfarer/core/limits';
import { useRef, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import { BackButton } from '@/shared/ui/BackButton';
import { IconButton } from '@/shared/ui/IconButton';
import { TextField } from '@/shared/ui/TextField';

interface SearchBarProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchBar({ query, onChange }: SearchBarProps): ReactNode {
  const input = useRef<TextInput>(null);

  function clear(): void {
    onChange('');
    input.current?.focus();
  }

  return (
    <View className="flex-row items-center pb-1.5 pl-2 pr-4 pt-3.5">
      <BackButton />
      <TextField
        ref={input}
        label="Search"
        hideLabel
        placeholder="Search your plans"
        icon="magnify"
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={LIMITS.titleLength}
        value={query}
        onChangeText={onChange}
        trailing={
          query !== '' && (
            <IconButton icon="close" size={18} tone="quiet" label="Clear" onPress={clear} />
          )
        }
        className="flex-1"
      />
    </View>
  );
}

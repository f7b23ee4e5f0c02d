import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { ListCell } from './ListCell';
import { ListRow } from './ListRow';
import { matchOptions } from './matchOptions';
import type { ChoiceProps, Option } from './option';
import { Sheet } from './Sheet';
import { TextField } from './TextField';
import { Touchable } from './Touchable';
import { useSheet } from './useSheet';

interface PickerSheetProps<Value> extends ChoiceProps<Value> {
  title: string;
  /** For long lists, such as currencies. */
  searchable?: boolean;
  onClose: () => void;
}

export function PickerSheet<Value>({
  title,
  searchable,
  options,
  value,
  onChange,
  onClose,
}: PickerSheetProps<Value>): ReactNode {
  const sheet = useSheet(onClose);

  function pick(picked: Value): void {
    onChange(picked);
    sheet.close();
  }

  return (
    <Sheet control={sheet} title={title} scroll={!searchable} flush>
      {searchable ? (
        <SearchableOptions options={options} value={value} onChange={pick} />
      ) : (
        options.map((option) => (
          <OptionRow key={String(option.value)} option={option} value={value} onChange={pick} />
        ))
      )}
    </Sheet>
  );
}

function SearchableOptions<Value>({ options, ...choice }: ChoiceProps<Value>): ReactNode {
  const [query, setQuery] = useState('');
  const matches = matchOptions(options, query);
  const [best] = matches;
  return (
    <>
      <TextField
        label="Search"
        hideLabel
        placeholder="Search"
        icon="magnify"
        autoFocus
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => query && best && choice.onChange(best.value)}
        className="px-4 pb-2 pt-0.5"
      />
      <View className="flex-1">
        {best ? (
          <FlashList
            // Each search starts at its best match.
            key={query}
            data={matches}
            CellRendererComponent={ListCell}
            keyExtractor={(option) => String(option.value)}
            keyboardShouldPersistTaps="handled"
            renderItem={({ item }) => <OptionRow option={item} {...choice} />}
          />
        ) : (
          <EmptyState
            icon="magnify"
            tint="neutral"
            title="No matches"
            message="Check the spelling, or try another word."
          />
        )}
      </View>
    </>
  );
}

type OptionRowProps<Value> = Omit<ChoiceProps<Value>, 'options'> & { option: Option<Value> };

function OptionRow<Value>({ option, value, onChange }: OptionRowProps<Value>): ReactNode {
  const chosen = option.value === value;
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      feedback="fill"
      onPress={() => onChange(option.value)}
    >
      <ListRow
        title={option.label}
        value={option.detail}
        icon={option.icon}
        strong={chosen}
        tone={chosen ? 'brandText' : undefined}
        trailing={chosen && <Icon name="check" size={20} tone="brandText" />}
      />
    </Touchable>
  );
}

import { Fragment, memo, type ReactNode } from 'react';
import { Card } from '@/shared/ui/Card';
import { Checkbox } from '@/shared/ui/Checkbox';
import { ListRow } from '@/shared/ui/ListRow';
import { Pill } from '@/shared/ui/Pill';
import { SectionHeading } from '@/shared/ui/SectionHeading';
import { byCategory, type PackingSuggestion } from '../model/suggestions';

interface SuggestedItemsProps {
  suggestions: readonly PackingSuggestion[];
  /** The names that the user unticked. */
  deselectedNames: readonly string[];
  onChoose: (name: string, isSelected: boolean) => void;
}

export function SuggestedItems({
  suggestions,
  deselectedNames,
  onChoose,
}: SuggestedItemsProps): ReactNode {
  const isSelected = ({ name }: PackingSuggestion): boolean => !deselectedNames.includes(name);
  return byCategory(suggestions).map((group) => (
    <Fragment key={group.category}>
      <SectionHeading
        title={group.category}
        detail={`${group.suggestions.filter(isSelected).length} of ${group.suggestions.length}`}
      />
      <Card divided>
        {group.suggestions.map((suggestion) => (
          <SuggestionRow
            key={suggestion.name}
            suggestion={suggestion}
            isSelected={isSelected(suggestion)}
            onChoose={onChoose}
          />
        ))}
      </Card>
    </Fragment>
  ));
}

interface SuggestionRowProps extends Pick<SuggestedItemsProps, 'onChoose'> {
  suggestion: PackingSuggestion;
  isSelected: boolean;
}

const SuggestionRow = memo(function SuggestionRow({
  suggestion,
  isSelected,
  onChoose,
}: SuggestionRowProps): ReactNode {
  const { name, reason, qty } = suggestion;
  return (
    <ListRow
      title={name}
      subtitle={reason}
      tone={isSelected ? 'text' : 'quiet'}
      trailing={qty > 1 && <Pill label={`× ${qty}`} />}
      startControl={
        <Checkbox
          label={name}
          checked={isSelected}
          onChange={(checked) => onChoose(name, checked)}
        />
      }
      onPress={() => onChoose(name, !isSelected)}
    />
  );
});

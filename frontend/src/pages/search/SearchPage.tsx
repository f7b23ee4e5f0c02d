import { CommonActions } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import type { ResultTarget } from '@/features/search/model/results';
import { useSearch } from '@/features/search/model/useSearch';
import { SearchBar } from '@/features/search/ui/SearchBar';
import { SearchResults } from '@/features/search/ui/SearchResults';
import type { PageProps } from '@/shared/navigation/routes';
import { Screen } from '@/shared/ui/Screen';

export function SearchPage({ navigation }: PageProps<'Search'>): ReactNode {
  const { query, setQuery, state, showMore } = useSearch();
  const open = useCallback(
    ({ name, params }: ResultTarget) => navigation.dispatch(CommonActions.navigate(name, params)),
    [navigation]
  );
  return (
    <Screen header={<SearchBar query={query} onChange={setQuery} />} scroll={false}>
      <SearchResults state={state} onOpen={open} onShowMore={showMore} />
    </Screen>
  );
}

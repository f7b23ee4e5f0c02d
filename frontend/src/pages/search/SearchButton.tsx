import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconButton } from '@/shared/ui/IconButton';

export function SearchButton(): ReactNode {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="magnify"
      label="Search"
      onPress={() => navigation.navigate('Search')}
      className="-mx-2.5"
    />
  );
}

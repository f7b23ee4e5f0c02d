import { StackActions, useNavigation } from '@react-navigation/native';

/** Closes every screen over the tabs and shows the list, as when a trip is gone. */
export function useShowTrips(): () => void {
  const navigation = useNavigation();
  return () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Trips' }));
}

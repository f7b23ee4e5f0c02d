import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** The same function on every render, so that rows which are given it stay memoised. */
export function useOpenTask(): (taskId: string) => void {
  const navigation = useNavigation();
  return useCallback((taskId) => navigation.navigate('Task', { taskId }), [navigation]);
}

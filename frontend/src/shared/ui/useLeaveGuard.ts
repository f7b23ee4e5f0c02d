import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { DISCARD_QUESTION, useConfirm } from './useConfirm';

/**
 * Asks before a screen with unsaved changes is left. Returns `allowLeaving`: call it after saving,
 * just before navigating away.
 */
export function useLeaveGuard(dirty: boolean): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const allowed = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    if (allowed.current || (await confirm(DISCARD_QUESTION))) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!dirty || Platform.OS !== 'web') return;
    const askFirst = (event: Event): void => event.preventDefault();
    /* eslint-disable no-restricted-globals -- guarded by Platform.OS */
    window.addEventListener('beforeunload', askFirst);
    return () => window.removeEventListener('beforeunload', askFirst);
    /* eslint-enable no-restricted-globals */
  }, [dirty]);

  return useCallback(() => {
    allowed.current = true;
  }, []);
}

import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/**
 * After a refused save, checks the whole form again on each change. The library rechecks only the
 * field that changed, but a new currency or share can mend the error beside another.
 */
export function useRevalidateOnChange<Values extends FieldValues, Output>({
  formState: { isSubmitted },
  subscribe,
  trigger,
}: UseFormReturn<Values, unknown, Output>): void {
  useEffect(() => {
    if (!isSubmitted) return;
    return subscribe({
      formState: { values: true },
      callback: ({ type }) => type === 'change' && void trigger(),
    });
  }, [isSubmitted, subscribe, trigger]);
}

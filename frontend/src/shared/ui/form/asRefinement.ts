import type { FieldErrors } from '@dayfarer/core/records';
import type { z } from 'zod';

/** Lets a form's schema run a record's own rule, and show each error beside its field. */
export function asRefinement<Values>(
  check: ((values: Values) => FieldErrors | null) | undefined
): (values: Values, context: z.RefinementCtx) => void {
  return (values, context) => {
    for (const [field, message] of Object.entries(check?.(values) ?? {})) {
      context.addIssue({ code: 'custom', path: [field], message });
    }
  };
}

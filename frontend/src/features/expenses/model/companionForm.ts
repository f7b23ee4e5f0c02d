import { KINDS } from '@dayfarer/core/records';
import { foldText } from '@dayfarer/core/text';
import { z } from 'zod';
import type { Person } from './people';

/** Two people of one name could not be told apart in the balances. */
export function companionFormSchema(others: readonly Person[]): z.ZodObject<{ name: z.ZodString }> {
  const taken = new Set(others.map(({ name }) => foldText(name)));
  return z.object({
    name: KINDS.traveller.fields.name.refine(
      (name) => !taken.has(foldText(name)),
      'Someone on this trip has that name. Add an initial.'
    ),
  });
}

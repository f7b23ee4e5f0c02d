import { packingKey } from '@dayfarer/core/packing';
import { KINDS, type PackingItem } from '@dayfarer/core/records';
import { z } from 'zod';
import { getCanonicalCategory } from './checklist';

/** The choice of category that asks for a name. No category can be called this. */
export const NEW_CATEGORY = '';

const { fields } = KINDS.packingItem;
const valuesSchema = z.object({
  name: fields.name,
  qty: fields.qty.unwrap(),
  category: z.string(),
  newCategory: z.string(),
});

export type ItemFields = Pick<PackingItem, 'name' | 'qty' | 'category'>;

/** Refuses a name that the list has already, unless the `edited` item had it before. */
export function itemFormSchema(
  list: readonly PackingItem[],
  edited?: PackingItem
): z.ZodType<ItemFields, z.input<typeof valuesSchema>> {
  return valuesSchema.transform(({ name, qty, category, newCategory }, context) => {
    const key = packingKey(name);
    const duplicate = list.find((item) => packingKey(item.name) === key);
    if (duplicate && !(edited && packingKey(edited.name) === key)) {
      const message = `“${duplicate.name}” is already on the list, under ${duplicate.category}.`;
      context.addIssue({ code: 'custom', path: ['name'], message });
    }

    const named = fields.category.safeParse(category === NEW_CATEGORY ? newCategory : category);
    for (const { message } of named.error?.issues ?? []) {
      context.addIssue({ code: 'custom', path: ['newCategory'], message });
    }
    return {
      name,
      qty,
      category: named.success ? getCanonicalCategory(list, named.data) : z.NEVER,
    };
  });
}

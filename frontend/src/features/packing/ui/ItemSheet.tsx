import { LIMITS } from '@dayfarer/core/limits';
import type { PackingItem } from '@dayfarer/core/records';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/shared/ui/Button';
import { changedValues } from '@/shared/ui/form/changedValues';
import { FormChipsField } from '@/shared/ui/form/FormChipsField';
import { FormTextField } from '@/shared/ui/form/FormTextField';
import { SaveOrDelete } from '@/shared/ui/form/SaveOrDelete';
import type { Option } from '@/shared/ui/option';
import { Sheet } from '@/shared/ui/Sheet';
import { Stepper } from '@/shared/ui/Stepper';
import { Text } from '@/shared/ui/Text';
import { useSheet } from '@/shared/ui/useSheet';
import { useToast } from '@/shared/ui/useToast';
import { categoriesOf, getCanonicalCategory } from '../model/checklist';
import { itemFormSchema, NEW_CATEGORY } from '../model/itemForm';
import type { PackingActions } from '../model/usePackingActions';

interface ItemSheetProps {
  list: readonly PackingItem[];
  /** The one to edit. Without it the sheet adds items. */
  item?: PackingItem;
  category: string;
  actions: PackingActions;
  onClose: () => void;
}

export function ItemSheet({ list, item, category, actions, onClose }: ItemSheetProps): ReactNode {
  const sheet = useSheet(onClose);
  const toast = useToast();
  const { control, handleSubmit, reset, setFocus, formState } = useForm({
    defaultValues: {
      name: item?.name ?? '',
      qty: item?.qty ?? 1,
      category: getCanonicalCategory(list, category),
      newCategory: '',
    },
    resolver: zodResolver(itemFormSchema(list, item)),
  });
  const { isDirty } = formState;
  const { value: qty, onChange: setQty } = useController({ control, name: 'qty' }).field;
  const isNewCategory = useWatch({ control, name: 'category' }) === NEW_CATEGORY;

  const save = handleSubmit((fields) => {
    if (item) actions.update(item, changedValues(item, fields));
    else actions.add(fields);
    sheet.close();
  });

  const addAnother = handleSubmit((fields) => {
    actions.add(fields);
    toast(`${fields.name} added`);
    reset(
      { name: '', qty: 1, category: fields.category, newCategory: '' },
      { keepFieldsRef: true }
    );
    setFocus('name');
  });

  function remove(id: string): void {
    actions.remove(id);
    sheet.close();
  }

  const footer = item ? (
    <SaveOrDelete onSave={save} onDelete={() => remove(item.id)} />
  ) : (
    <View className="flex-row flex-wrap gap-3">
      <Button variant="outlined" label="Add another" onPress={addAnother} className="grow" />
      <Button label="Add item" onPress={save} className="grow" />
    </View>
  );

  return (
    <Sheet control={sheet} title={item ? 'Edit item' : 'New item'} dirty={isDirty} footer={footer}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="What do you need?"
        autoFocus={!item}
        enterKeyHint={item ? 'done' : 'next'}
        blurOnSubmit={false}
        onSubmitEditing={() => (item ? save() : addAnother())}
      />
      <View className="flex-row items-center justify-between">
        <Text variant="label" tone="quiet">
          Quantity
        </Text>
        <Stepper label="quantity" value={qty} onChange={setQty} min={1} max={LIMITS.packingQty} />
      </View>
      <FormChipsField
        control={control}
        name="category"
        label="Category"
        options={categoryOptions(list)}
      />
      {isNewCategory && (
        <FormTextField control={control} name="newCategory" label="New category" autoFocus />
      )}
    </Sheet>
  );
}

function categoryOptions(list: readonly PackingItem[]): Option<string>[] {
  return [
    ...categoriesOf(list).map((name) => ({ value: name, label: name })),
    { value: NEW_CATEGORY, label: 'New', icon: 'plus' },
  ];
}

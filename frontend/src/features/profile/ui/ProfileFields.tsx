import { KINDS, type Account } from '@dayfarer/core/records';
import type { ReactNode } from 'react';
import { usePlans, useWorkspace } from '@/shared/sync';
import { Field } from '@/shared/ui/Field';
import type { Option } from '@/shared/ui/option';
import { Segments } from '@/shared/ui/Segments';
import { TextField } from '@/shared/ui/TextField';
import { useDraft } from '@/shared/ui/useDraft';

const THEMES: Option<Account['theme']>[] = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function ProfileFields(): ReactNode {
  const { write } = useWorkspace();
  const account = usePlans((plans) => plans.account);
  const name = useDraft({
    value: account.displayName,
    schema: KINDS.user.fields.displayName,
    onSave: (displayName) => write.update('user', account, { displayName }),
  });
  return (
    <>
      <TextField
        {...name}
        label="Your name"
        hint="People on your shared trips see it."
        autoComplete="name"
      />
      <Field label="Theme">
        <Segments
          role="radio"
          label="Theme"
          options={THEMES}
          value={account.theme}
          onChange={(theme) => write.update('user', account, { theme })}
        />
      </Field>
    </>
  );
}

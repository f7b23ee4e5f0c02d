import type { SupportRequest } from '@dayfarer/core/api';
import type { Account } from '@dayfarer/core/records';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { View } from 'react-native';
import { Banner } from '@/shared/ui/Banner';
import { FormTextField } from '@/shared/ui/form/FormTextField';
import { Text } from '@/shared/ui/Text';

interface SupportFieldsProps {
  control: Control<SupportRequest>;
  account: Account;
}

export function SupportFields({ control, account }: SupportFieldsProps): ReactNode {
  return (
    <View className="gap-4 pt-2">
      <View className="gap-1">
        <Text role="heading" aria-level={2} variant="heading">
          How can we help?
        </Text>
        <Text tone="quiet">We answer by email, to {account.email}.</Text>
      </View>
      {account.isPremium && (
        <Banner
          tint="good"
          icon="lightning-bolt-outline"
          message="With Premium, your message has priority."
        />
      )}
      <FormTextField control={control} name="subject" label="Subject" />
      <FormTextField
        control={control}
        name="message"
        label="Message"
        placeholder="What happened, and what did you expect?"
        hint="None of your plans are sent with it."
        multiline
      />
    </View>
  );
}

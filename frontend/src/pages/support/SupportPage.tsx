import type { ReactNode } from 'react';
import { useSupportForm } from '@/features/support/model/useSupportForm';
import { SupportFields } from '@/features/support/ui/SupportFields';
import type { PageProps } from '@/shared/navigation/routes';
import { usePlans } from '@/shared/sync';
import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { ErrorBanner } from '@/shared/ui/ErrorBanner';
import { StackScreen } from '@/shared/ui/StackScreen';

export function SupportPage({ navigation }: PageProps<'Support'>): ReactNode {
  const account = usePlans((plans) => plans.account);
  const { control, sending, submit } = useSupportForm();
  const footer = (
    <>
      <ErrorBanner error={sending.error} onRetry={submit} />
      <Button label="Send message" loading={sending.isPending} onPress={submit} />
    </>
  );

  return (
    <StackScreen title="Support" testID="support-form-screen" footer={!sending.isSuccess && footer}>
      {sending.isSuccess ? (
        <EmptyState
          icon="email-check-outline"
          tint="good"
          title="Message sent"
          message={`Our answer will go to ${account.email}.`}
          action={{ label: 'Done', onPress: navigation.goBack }}
        />
      ) : (
        <SupportFields control={control} account={account} />
      )}
    </StackScreen>
  );
}

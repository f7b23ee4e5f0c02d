import { inviteRequestSchema } from '@dayfarer/core/api';
import type { Trip } from '@dayfarer/core/records';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { ApiError, messageOf } from '@/shared/api';
import { usePremiumGate } from '@/shared/premium/usePremiumGate';
import { useIsOnline } from '@/shared/sync';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { FormTextField } from '@/shared/ui/form/FormTextField';
import { useLeaveGuard } from '@/shared/ui/useLeaveGuard';
import { useToast } from '@/shared/ui/useToast';
import { useInviting } from '../model/sentInvites';
import { OfflineNotice } from './OfflineNotice';

export function InviteForm({ trip }: { trip: Trip }): ReactNode {
  const isOnline = useIsOnline();
  const toast = useToast();
  const gate = usePremiumGate('sharing', trip);
  const inviting = useInviting(trip.id);
  const { control, handleSubmit, setValue, setError, clearErrors, formState } = useForm({
    resolver: zodResolver(inviteRequestSchema),
    defaultValues: { email: '' },
    reValidateMode: 'onSubmit',
  });
  const failure = formState.errors.root?.message;
  useLeaveGuard(formState.isDirty);

  async function send(email: string): Promise<void> {
    try {
      await inviting.mutateAsync(email);
      setValue('email', '', { shouldDirty: true });
      toast('Invite sent');
    } catch (error) {
      if (gate.handlePremiumError(error, () => send(email))) return;
      const isAboutAddress = error instanceof ApiError && 'email' in error.fields;
      setError(isAboutAddress ? 'email' : 'root', { message: messageOf(error) });
    }
  }
  const submit = handleSubmit(({ email }) => {
    if (isOnline && !inviting.isPending) gate.runIfPremium(() => send(email));
  });

  return (
    <View className="gap-3 pt-2">
      <FormTextField
        control={control}
        name="email"
        label="Invite by email"
        hint="They can edit the plan with you, and join for free."
        placeholder="friend@example.com"
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={() => clearErrors()}
        onSubmitEditing={() => submit()}
        testID="sharing-share-email"
      />
      {!isOnline && <OfflineNotice />}
      {isOnline && !!failure && <Banner tint="bad" message={failure} />}
      <Button
        label="Send invite"
        icon="email-outline"
        loading={inviting.isPending}
        disabled={!isOnline}
        onPress={submit}
      />
    </View>
  );
}

import { sessionRequestSchema } from '@dayfarer/core/api';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { hasCode } from '@/shared/api';
import { Button } from '@/shared/ui/Button';
import { ErrorBanner } from '@/shared/ui/ErrorBanner';
import { FormTextField } from '@/shared/ui/form/FormTextField';
import { Text } from '@/shared/ui/Text';
import { TextLink } from '@/shared/ui/TextLink';
import { useCodeCheck, useCodeRequest } from '../model/signInCalls';

const codeFormSchema = sessionRequestSchema.pick({ code: true });

interface CodeFormProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeForm({ email, onChangeEmail }: CodeFormProps): ReactNode {
  const check = useCodeCheck(email);
  const request = useCodeRequest();
  const { control, handleSubmit, reset, setFocus } = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });
  const submit = handleSubmit(({ code }) => {
    if (!check.isPending) check.mutate(code);
  });

  function startOver(): void {
    setFocus('code');
    check.reset();
    reset(undefined, { keepFieldsRef: true });
  }

  function resend(): void {
    request.mutate(email, { onSuccess: startOver });
  }

  return (
    <View className="gap-3">
      <Text aria-live="polite">
        We sent {request.isSuccess ? 'a new' : 'a'} code to <Text weight="semibold">{email}</Text>.
        It works for ten minutes.
      </Text>
      <FormTextField
        control={control}
        name="code"
        label="Six-digit code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={(code) => codeFormSchema.safeParse({ code }).success && submit()}
        onSubmitEditing={() => submit()}
        testID="signin-code-input"
      />
      {request.error ? (
        <ErrorBanner error={request.error} onRetry={resend} />
      ) : (
        <ErrorBanner
          error={check.error}
          onRetry={hasCode(check.error, 'wrong_code') ? startOver : submit}
        />
      )}
      <Button label="Continue" loading={check.isPending} onPress={submit} />
      <View className="mt-2 flex-row flex-wrap justify-between gap-7">
        <TextLink label="Send a new code" disabled={request.isPending} onPress={resend} />
        <TextLink label="Change email" onPress={onChangeEmail} />
      </View>
    </View>
  );
}

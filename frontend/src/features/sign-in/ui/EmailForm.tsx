import { codeRequestSchema } from '@dayfarer/core/api';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/shared/ui/Button';
import { ErrorBanner } from '@/shared/ui/ErrorBanner';
import { FormTextField } from '@/shared/ui/form/FormTextField';
import { Text } from '@/shared/ui/Text';
import { useCodeRequest } from '../model/signInCalls';

interface EmailFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps): ReactNode {
  const request = useCodeRequest();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: initialEmail },
  });
  const submit = handleSubmit(({ email }) => {
    if (!request.isPending) request.mutate(email, { onSuccess: () => onCodeSent(email) });
  });

  return (
    <View className="gap-3">
      <FormTextField
        control={control}
        name="email"
        label="Email"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
        testID="signin-email-input"
      />
      <ErrorBanner error={request.error} onRetry={submit} />
      <Button label="Sign in" loading={request.isPending} onPress={submit} />
      <Text variant="secondary" className="text-center">
        We’ll email you a six-digit code. No password needed.
      </Text>
    </View>
  );
}

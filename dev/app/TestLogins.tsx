import { sessionSchema } from '@dayfarer/core/api';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { useSession } from '@/shared/session';
import { deviceTimeZone } from '@/shared/time/deviceTimeZone';
import { Card } from '@/shared/ui/Card';
import { ErrorBanner } from '@/shared/ui/ErrorBanner';
import { ListRow } from '@/shared/ui/ListRow';
import { Text } from '@/shared/ui/Text';

const loginsSchema = z.array(z.object({ email: z.string(), label: z.string() }));

/** One tap signs in as one of the development server's test accounts. */
export function TestLogins(): ReactNode {
  const session = useSession();
  const logins = useQuery({
    queryKey: ['test-logins'],
    queryFn: () => session.publicApi.fetch(loginsSchema, { url: '/dev/logins' }),
  });
  const signIn = useMutation({
    async mutationFn(email: string) {
      const request = {
        method: 'POST',
        url: '/dev/sessions',
        data: { email, tz: deviceTimeZone() },
      };
      await session.signIn(await session.publicApi.fetch(sessionSchema, request));
    },
  });

  return (
    <View className="gap-1.5">
      <Text variant="label" tone="quiet">
        Test logins
      </Text>
      <ErrorBanner error={logins.error} onRetry={logins.refetch} />
      {signIn.isError && (
        <ErrorBanner error={signIn.error} onRetry={() => signIn.mutate(signIn.variables)} />
      )}
      {logins.data && (
        <Card divided>
          {logins.data.map(({ email, label }) => (
            <ListRow
              key={email}
              title={label}
              subtitle={email}
              chevron
              disabled={signIn.isPending}
              onPress={() => signIn.mutate(email)}
            />
          ))}
        </Card>
      )}
    </View>
  );
}

import { sessionSchema } from '@dayfarer/core/api';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useSession } from '@/shared/session';
import { deviceTimeZone } from '@/shared/time/deviceTimeZone';

/** Mails a code to an address. */
export function useCodeRequest(): UseMutationResult<void, Error, string> {
  const { publicApi } = useSession();
  return useMutation({
    mutationFn: (email) => publicApi.send({ method: 'POST', url: '/auth/codes', data: { email } }),
  });
}

/** Trades a code for a session, which opens the app. */
export function useCodeCheck(email: string): UseMutationResult<void, Error, string> {
  const session = useSession();
  return useMutation({
    async mutationFn(code) {
      const data = { email, code, tz: deviceTimeZone() };
      const request = { method: 'POST', url: '/auth/sessions', data };
      await session.signIn(await session.publicApi.fetch(sessionSchema, request));
    },
  });
}

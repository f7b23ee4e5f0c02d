import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { ConfirmProvider } from '@/shared/ui/ConfirmProvider';
import { ToastOutlet } from '@/shared/ui/ToastOutlet';
import { closeToast } from '@/shared/ui/toastStore';

// A call made offline fails at once, so that its screen can say so and offer Retry.
const FAIL_FAST_OPTIONS = { networkMode: 'always', retry: false } as const;

/** Owns the state that must not outlive a session: the query cache, confirm dialog and toast. */
export function SessionScope({ children }: { children: ReactNode }): ReactNode {
  const [queries] = useState(
    () =>
      new QueryClient({
        defaultOptions: { queries: FAIL_FAST_OPTIONS, mutations: FAIL_FAST_OPTIONS },
      })
  );
  useEffect(() => closeToast, []);

  return (
    <QueryClientProvider client={queries}>
      <ConfirmProvider>
        {children}
        <ToastOutlet edge="bottom" />
      </ConfirmProvider>
    </QueryClientProvider>
  );
}

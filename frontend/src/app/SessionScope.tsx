import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { ConfirmProvider } from '@/shared/ui/ConfirmProvider';
import { ToastHost } from '@/shared/ui/ToastHost';
import { hideToast } from '@/shared/ui/toastStore';

// A call made offline fails at once, so that its screen can say so and offer Retry.
const FAIL_AT_ONCE = { networkMode: 'always', retry: false } as const;

/** Holds what must not outlive a session: cached answers, an open question and an offer to undo. */
export function SessionScope({ children }: { children: ReactNode }): ReactNode {
  const [queries] = useState(
    () => new QueryClient({ defaultOptions: { queries: FAIL_AT_ONCE, mutations: FAIL_AT_ONCE } })
  );
  useEffect(() => hideToast, []);

  return (
    <QueryClientProvider client={queries}>
      <ConfirmProvider>
        {children}
        <ToastHost edge="bottom" />
      </ConfirmProvider>
    </QueryClientProvider>
  );
}

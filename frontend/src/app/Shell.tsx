import { useEffect, type ReactNode } from 'react';
import { SignInPage } from '@/pages/sign-in/SignInPage';
import { StorageErrorPage } from '@/pages/errors/StorageErrorPage';
import { useSessionState } from '@/shared/session';
import { ThemeProvider } from '@/shared/theme/ThemeProvider';
import { useAppFonts } from '@/shared/theme/useAppFonts';
import { ErrorBoundary } from './ErrorBoundary';
import { hideSplash } from './hideSplash';
import { SessionScope } from './SessionScope';
import { SignedInApp } from './SignedInApp';
import { useThemePreference } from './useThemePreference';

/** Shows what the session's state calls for, once the splash screen can go. */
export function Shell({ signInExtras }: { signInExtras: ReactNode }): ReactNode {
  const session = useSessionState();
  const isReady = useAppFonts() && session.status !== 'opening';
  const preference = useThemePreference(session);

  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  return (
    <ThemeProvider preference={preference}>
      {isReady && (
        <ErrorBoundary key={session.status}>
          <SessionScope>
            {session.status === 'unreadable' && <StorageErrorPage cause={session.cause} />}
            {session.status === 'signedOut' && (
              <SignInPage signOutCause={session.cause} extras={signInExtras} />
            )}
            {session.status === 'signedIn' && <SignedInApp workspace={session.workspace} />}
          </SessionScope>
        </ErrorBoundary>
      )}
    </ThemeProvider>
  );
}

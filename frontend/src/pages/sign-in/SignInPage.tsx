import { useState, type ReactNode } from 'react';
import { CodeForm } from '@/features/sign-in/ui/CodeForm';
import { EmailForm } from '@/features/sign-in/ui/EmailForm';
import { SignInFrame } from '@/features/sign-in/ui/SignInFrame';
import type { SignOutCause } from '@/shared/session';
import { Banner } from '@/shared/ui/Banner';

interface SignInPageProps {
  signOutCause: SignOutCause;
  extras: ReactNode;
}

interface Progress {
  step: 'email' | 'code';
  email: string;
}

export function SignInPage({ signOutCause, extras }: SignInPageProps): ReactNode {
  const [{ step, email }, setProgress] = useState<Progress>({ step: 'email', email: '' });
  return (
    <SignInFrame>
      {step === 'code' ? (
        <CodeForm email={email} onChangeEmail={() => setProgress({ step: 'email', email })} />
      ) : (
        <>
          {signOutCause === 'accountDeleted' && (
            <Banner tint="good" icon="check-circle-outline" message="Your account was deleted." />
          )}
          {signOutCause === 'sessionExpired' && (
            <Banner message="You were signed out. Sign in again with the same address, and any changes that were waiting will sync." />
          )}
          <EmailForm
            initialEmail={email}
            onCodeSent={(sentTo) => setProgress({ step: 'code', email: sentTo })}
          />
          {extras}
        </>
      )}
    </SignInFrame>
  );
}

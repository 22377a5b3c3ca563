import { useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { createSession, requestSignInCode } from '@/service/api/auth.service';
import { HttpClient } from '@/service/api/HttpClient';
import { getErrorCode } from '@/service/AppError';
import type { SessionRequest } from '@/types/api.generated';

export interface SignInFlow {
  step: 'start' | 'email' | 'code';
  email: string;
  isPending: boolean;
  failure: { error: unknown; retry: () => void } | null;
  startSignIn: () => void;
  requestCode: (email: string) => void;
  submitCode: (code: string) => void;
  changeEmail: () => void;
}

export function useSignIn(): SignInFlow {
  const http = new HttpClient(useServices().apiUrl);
  const { startSession } = useSession();
  const [step, setStep] = useState<SignInFlow['step']>('start');
  const [email, setEmail] = useState('');
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<SignInFlow['failure']>(null);

  function runStep(action: () => Promise<void>): void {
    setIsPending(true);
    setFailure(null);
    void action()
      .catch((error: unknown) => {
        if (getErrorCode(error) === 'credentials_required') setStep('email');
        else setFailure({ error, retry: () => runStep(action) });
      })
      .finally(() => setIsPending(false));
  }

  async function signIn(credentials: SessionRequest = {}): Promise<void> {
    const { token, user } = await createSession(http, credentials);
    await startSession({ token, userId: user.id });
  }

  return {
    step,
    email,
    isPending,
    failure,
    startSignIn: () => runStep(signIn),
    submitCode: (code) => runStep(() => signIn({ email, code })),
    requestCode: (address) =>
      runStep(async () => {
        await requestSignInCode(http, address);
        setEmail(address);
        setStep('code');
      }),
    changeEmail: () => {
      setFailure(null);
      setStep('email');
    },
  };
}

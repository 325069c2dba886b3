import { describeError, signUp } from '@cratefold/api';
import type { SignUpInput } from '@cratefold/contracts';
import { createContext, useState } from 'react';

import { useSessionStore } from '@/features/session';
import { useServices } from '@/services/services';

/** The account was made but its handle was not, so the handle screen takes over. */
export interface RefusedHandle {
  uid: string;
  handle: string;
  reason: string;
}

interface SignUpFlow {
  start: (input: SignUpInput) => Promise<void>;
  isUnderWay: boolean;
  refused?: RefusedHandle;
}

export const SignUpContext = createContext<SignUpFlow['start'] | null>(null);

/** Lives above the navigator, because signing up changes the session half-way through. */
export function useSignUpFlow(): SignUpFlow {
  const { client } = useServices();
  const session = useSessionStore();
  const [isUnderWay, setIsUnderWay] = useState(false);
  const [refused, setRefused] = useState<RefusedHandle>();

  async function createAccount({ handle, ...credentials }: SignUpInput): Promise<void> {
    setIsUnderWay(true);
    const uid = await signUp(client, credentials);
    await session
      .claimHandle(handle)
      .catch((error) => setRefused({ uid, handle, reason: describeError(error) }));
  }

  return {
    start: (input) => createAccount(input).finally(() => setIsUnderWay(false)),
    isUnderWay,
    refused,
  };
}

import { describeError } from '@cratefold/api';
import { useMutation, useMutationState } from '@tanstack/react-query';
import last from 'lodash/last';

import { useSessionStore } from '@/features/session';

const mutationKey = ['deleteAccount'];

export interface Deletion {
  start: (handle: string) => void;
  isRunning: boolean;
  problem?: string;
}

/** One attempt seen by two screens: the one that starts it closes as soon as the profile is gone. */
export function useDeletion(): Deletion {
  const session = useSessionStore();
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: (handle: string) => session.deleteAccount(handle),
  });
  const attempts = useMutationState({ filters: { mutationKey } });
  const attempt = last(attempts);
  return {
    start: mutate,
    isRunning: attempt?.status === 'pending',
    problem: attempt?.error ? describeError(attempt.error) : undefined,
  };
}

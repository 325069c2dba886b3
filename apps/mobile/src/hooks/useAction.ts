import { describeError } from '@cratefold/api';
import { showToast } from '@cratefold/ui';
import { useMutation } from '@tanstack/react-query';

import { requireConnection } from '@/services/connection';

export interface Action<Input = void> {
  run: (input: Input) => void;
  isRunning: boolean;
}

/** A tap that needs the server. If it fails, a toast says why. */
export function useAction<Input = void>(
  perform: (input: Input) => Promise<unknown>,
): Action<Input> {
  const { mutate, isPending } = useMutation({
    mutationFn: async (input: Input) => {
      requireConnection();
      await perform(input);
    },
    onError: (error) => showToast(describeError(error), { tone: 'danger' }),
  });
  return { run: mutate, isRunning: isPending };
}

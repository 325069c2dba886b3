import type { Observer, Unsubscribe } from '@cratefold/api';
import { useEffect, useEffectEvent, useState } from 'react';

import type { Remote } from './remote';

/** Listens to the server while mounted. `key` says what `watch` watches: a new key starts afresh. */
export function useLive<Data>(
  key: string,
  watch: (observer: Observer<Data>) => Unsubscribe | undefined,
): Remote<Data> {
  const [heard, setHeard] = useState<{ key: string; data?: Data; error?: Error }>({ key });
  const [attempt, setAttempt] = useState(0);
  const startWatching = useEffectEvent(watch);

  useEffect(
    () =>
      startWatching({
        next: (data) => setHeard({ key, data }),
        error: (error) => setHeard({ key, error }),
      }),
    [key, attempt],
  );

  const current = heard.key === key ? heard : undefined;
  return { data: current?.data, error: current?.error, refetch: () => setAttempt(attempt + 1) };
}

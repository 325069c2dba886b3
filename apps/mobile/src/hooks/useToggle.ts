import { useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';

import { useAction } from './useAction';

export interface Toggle {
  isOn: boolean;
  isBusy: boolean;
  flip: () => void;
}

/** An on-or-off fact on the server, such as a like or a follow. */
export function useToggle(
  queryKey: QueryKey,
  get: () => Promise<boolean>,
  set: (isOn: boolean) => Promise<void>,
): Toggle {
  const queries = useQueryClient();
  const { data: isOn = false } = useQuery({ queryKey, queryFn: get });
  const change = useAction(async (wanted: boolean) => {
    await set(wanted);
    // A first read that is still out would put the old answer back.
    await queries.cancelQueries({ queryKey });
    queries.setQueryData(queryKey, wanted);
  });
  return { isOn, isBusy: change.isRunning, flip: () => change.run(!isOn) };
}

import { useQuery, useQueryClient } from '@tanstack/react-query';
import isEqual from 'lodash/isEqual';
import { useEffect } from 'react';

import { tellOfFailedWrite } from '@/offline/tellOfFailedWrite';

import { useMember } from './MemberProvider';

/** Keeps the server's latest value on the device, and gives the kept one until there is a newer. */
export function useLastKnown<Value>(name: string, latest: Value | undefined): Value | undefined {
  const { device } = useMember();
  const queries = useQueryClient();
  const { data: stored } = useQuery({
    queryKey: ['lastKnown', name],
    queryFn: () => device.readAll<Value>(name),
    networkMode: 'always',
    staleTime: 'static',
  });

  useEffect(() => {
    if (latest === undefined || !stored || isEqual(stored[0], latest)) return;
    queries.setQueryData(['lastKnown', name], [latest]);
    device.write({ [name]: latest }).catch(tellOfFailedWrite);
  }, [device, queries, name, latest, stored]);

  return latest ?? stored?.[0];
}

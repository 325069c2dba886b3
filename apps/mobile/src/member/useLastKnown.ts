import { showToast } from '@cratefold/ui';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import isEqual from 'lodash/isEqual';
import { useEffect } from 'react';

import { DEVICE_WRITE_FAILED } from '@/offline/Library';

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
    device
      .write({ [name]: latest })
      .catch(() => showToast(DEVICE_WRITE_FAILED, { tone: 'danger' }));
  }, [device, queries, name, latest, stored]);

  return latest ?? stored?.[0];
}

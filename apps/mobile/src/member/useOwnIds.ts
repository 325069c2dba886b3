import type { OwnIdsName } from '@cratefold/api';
import { useQuery } from '@tanstack/react-query';

import type { Remote } from '@/hooks/remote';
import { useStore } from '@/state/Store';

import { useMember } from './MemberProvider';

/** The albums that the member has heard, or the people they follow. The phone's copy shows at once. */
export function useOwnIds(name: OwnIdsName): Remote<ReadonlySet<string>> {
  const copy = useMember()[name];
  const data = useStore(copy, (own) => own?.ids);
  const { error, refetch } = useQuery({ queryKey: [name], queryFn: () => copy.pull() });
  return { data, error: data ? null : error, refetch };
}

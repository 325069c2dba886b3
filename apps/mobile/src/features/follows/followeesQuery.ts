import { getMyFolloweeIds, type UserClient } from '@cratefold/api';

interface FolloweesQuery {
  queryKey: string[];
  queryFn: () => Promise<string[]>;
  staleTime: number;
}

/** Everyone the member follows. It costs a read each, so it is fetched once and then kept in step. */
export function followeesQuery(client: UserClient): FolloweesQuery {
  return { queryKey: ['followees'], queryFn: () => getMyFolloweeIds(client), staleTime: Infinity };
}

import type { PropsWithChildren, ReactNode } from 'react';

import { useLibrary, useMember } from '@/member';

import { Pending } from '../remote/Pending';

/** Holds back "there is nothing here" on a new phone until it has fetched the library. */
export function OnceSynced({ children }: PropsWithChildren): ReactNode {
  const { connect } = useMember();
  const hasSynced = useLibrary((library) => library.hasSynced);
  return hasSynced ? children : <Pending on={{ error: null, refetch: connect }} />;
}

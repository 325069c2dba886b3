import type { ReactNode } from 'react';

import type { Remote } from '@/hooks/remote';

import { Pending } from './Pending';
import { Unavailable } from './Unavailable';

interface LoadedProps<Data> {
  remote: Remote<Data | null>;
  /** What to call it if it is not there, such as "album". */
  noun: string;
  children: (data: Data) => ReactNode;
}

export function Loaded<Data>({ remote, noun, children }: LoadedProps<Data>): ReactNode {
  if (remote.data === undefined) return <Pending on={remote} />;
  if (remote.data === null) return <Unavailable noun={noun} />;
  return children(remote.data);
}

import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { useIsOnline } from '@/services/connection';

/** Online, an edit is sent within this time, and a mark for it would only flicker. */
const GRACE_MS = 1500;

export function WhenOverdue({ children }: PropsWithChildren): ReactNode {
  const isOnline = useIsOnline();
  const [isOverdue, setIsOverdue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsOverdue(true), GRACE_MS);
    return () => clearTimeout(timer);
  }, []);
  return isOverdue || !isOnline ? children : null;
}

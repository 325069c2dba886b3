import { Notice } from '@cratefold/ui';
import type { ReactNode } from 'react';

import { WhenOverdue } from '@/components/lists/WhenOverdue';
import { useLibrary } from '@/member';

/** A collection that is deleted on this phone alone has no row left to carry its waiting mark. */
export function PendingDeletions(): ReactNode {
  const { copies, lists } = useLibrary((library) => library);
  return [...copies].map(([id, { details }]) => {
    if (!details || lists.has(id)) return null;
    const meanwhile = details.isPublic ? 'still public' : 'on your other devices';
    return (
      <WhenOverdue key={id}>
        <Notice
          inset
          icon="cloud-upload-outline"
          text={`“${details.name}” is deleted here, and ${meanwhile} until it syncs.`}
        />
      </WhenOverdue>
    );
  });
}

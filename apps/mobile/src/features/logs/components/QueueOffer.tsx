import { QUEUE } from '@cratefold/contracts';
import { ConfirmSheet } from '@cratefold/ui';
import { createContext, useState, type PropsWithChildren, type ReactElement } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import { useEntries, useListEditor } from '@/member';

type Offer = (albumId: string) => void;

const QueueOfferContext = createContext<Offer | null>(null);

/** Offers to take a just-logged album out of the queue, if it is there. */
export function useQueueOffer(): Offer {
  return useRequiredContext(QueueOfferContext);
}

/** Above the screens, because the one that logged the album has closed by the time of the offer. */
export function QueueOfferProvider({ children }: PropsWithChildren): ReactElement {
  const queued = useEntries(QUEUE);
  const queue = useListEditor(QUEUE);
  const [entryId, setEntryId] = useState<string>();
  const offer: Offer = (albumId) =>
    setEntryId(queued.find((entry) => entry.albumId === albumId)?.id);

  return (
    <QueueOfferContext value={offer}>
      {children}
      {entryId !== undefined && (
        <ConfirmSheet
          title="Remove it from your queue?"
          message="You have logged this album."
          confirmLabel="Remove from queue"
          cancelLabel="Keep it queued"
          onConfirm={() => queue.edit({ type: 'remove', entryId })}
          onClose={() => setEntryId(undefined)}
        />
      )}
    </QueueOfferContext>
  );
}

import { countOf } from '@cratefold/contracts';
import { Chip, ConfirmSheet } from '@cratefold/ui';
import { useState, type ReactElement } from 'react';

import { useListEditor } from '@/member';

import { SORT_NAMES } from '../arrange';
import type { CollectionView } from '../hooks/useCollectionView';

export function KeepOrderChip({
  collectionId,
  view,
}: {
  collectionId: string;
  view: CollectionView;
}): ReactElement | null {
  const { edit } = useListEditor(collectionId);
  const [isAsking, setIsAsking] = useState(false);
  const { sort, change } = view;
  const order = view.order.data;
  if (sort === 'stored' || !order) return null;

  return (
    <>
      <Chip text="Keep this order" icon="checkmark" onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          title="Keep this order?"
          message={`All ${countOf(order.length, 'album')} will be put in order of ${SORT_NAMES[sort].toLowerCase()}. The order you had is not kept.`}
          confirmLabel="Reorder"
          onConfirm={() => {
            edit({ type: 'sort', order });
            change({ sort: 'stored' });
          }}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

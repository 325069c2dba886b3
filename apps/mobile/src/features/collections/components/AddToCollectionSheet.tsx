import type { Collection } from '@cratefold/contracts';
import { Bleed, Button, Sheet } from '@cratefold/ui';
import sortBy from 'lodash/sortBy';
import { useState, type ReactElement } from 'react';

import { useMembership } from '../hooks/useMembership';
import { useMyCollections } from '../hooks/useMyCollections';
import { CollectionRow } from './CollectionRow';
import { NameForm } from './NameForm';

export function AddToCollectionSheet({
  albumId,
  onClose,
}: {
  albumId: string;
  onClose: () => void;
}): ReactElement {
  const collections = useMyCollections();
  const [isNaming, setIsNaming] = useState(false);
  // Ticking a collection makes it the last changed, and its row must not jump from under the thumb.
  const [openingOrder] = useState(() => collections.map(({ id }) => id));

  return (
    <Sheet title={isNaming ? 'New collection' : 'Add to collection'} onClose={onClose}>
      {isNaming ? (
        <NameForm
          albumIds={[albumId]}
          submitLabel="Create and add"
          onCreated={() => setIsNaming(false)}
        />
      ) : (
        <>
          <Button
            tone="secondary"
            icon="add"
            label="New collection"
            onPress={() => setIsNaming(true)}
          />
          <Bleed>
            {sortBy(collections, ({ id }) => openingOrder.indexOf(id)).map((collection) => (
              <TickRow key={collection.id} collection={collection} albumId={albumId} />
            ))}
          </Bleed>
        </>
      )}
    </Sheet>
  );
}

function TickRow({
  collection,
  albumId,
}: {
  collection: Collection;
  albumId: string;
}): ReactElement {
  return <CollectionRow collection={collection} {...useMembership(collection.id, albumId)} />;
}

import type { Collection } from '@cratefold/contracts';
import { Badge } from '@cratefold/ui';
import type { ReactElement } from 'react';

import { SyncMark } from '@/components/lists/SyncMark';

import { useIsStillPublic } from '../hooks/useMyCollections';

export function CollectionBadges({ collection }: { collection: Collection }): ReactElement {
  return (
    <>
      <Visibility collection={collection} />
      {collection.isRanked && <Badge tone="secondary" text="Ranked" />}
      <SyncMark listId={collection.id} />
    </>
  );
}

function Visibility({ collection }: { collection: Collection }): ReactElement {
  if (useIsStillPublic(collection)) {
    return <Badge tone="warm" icon="earth" text="Still public until it syncs" />;
  }
  if (collection.isPublic) return <Badge icon="earth" text="Public" />;
  return <Badge tone="secondary" icon="lock-closed" text="Private" />;
}

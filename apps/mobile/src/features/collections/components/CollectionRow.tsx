import { countOf, type Collection } from '@cratefold/contracts';
import { Inline, Row, type RowProps } from '@cratefold/ui';
import type { ReactElement } from 'react';

import { useIsStillPublic } from '../hooks/useMyCollections';
import { CollectionBadges } from './CollectionBadges';
import { Mosaic } from './Mosaic';

export function CollectionRow({
  collection,
  ...row
}: Partial<RowProps> & { collection: Collection }): ReactElement {
  const isStillPublic = useIsStillPublic(collection);
  return (
    <Row
      title={collection.name}
      subtitle={countOf(collection.size, 'album')}
      spoken={collection.isPublic || isStillPublic ? 'public' : 'private'}
      leading={<Mosaic albumIds={collection.firstIds} size={72} />}
      detail={
        <Inline wrap gap="xs" rowGap={4}>
          <CollectionBadges collection={collection} />
        </Inline>
      }
      {...row}
    />
  );
}

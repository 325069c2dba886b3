import { watchPublicCollections } from '@cratefold/api';
import { LIMITS, type Collection } from '@cratefold/contracts';
import { EmptyState } from '@cratefold/ui';
import { useState, type ReactElement } from 'react';

import { PagedList, type ListFrame } from '@/components/remote/PagedList';
import { useLive } from '@/hooks/useLive';
import { useMember } from '@/member';
import { useAppNavigation } from '@/navigation/routes';

import { CollectionRow } from './CollectionRow';

export function PublicCollections({
  uid,
  header,
  scroll,
}: ListFrame & { uid: string }): ReactElement {
  const { client } = useMember();
  const navigation = useAppNavigation();
  const [count, setCount] = useState<number>(LIMITS.pageSize);
  const live = useLive<Collection[]>(uid, (observer) =>
    watchPublicCollections(client, uid, count, observer),
  );

  function loadMore(): void {
    setCount(count + LIMITS.pageSize);
    live.refetch();
  }

  return (
    <PagedList
      list={{ ...live, loadMore: live.data?.length === count ? loadMore : null }}
      keyOf={(collection) => collection.id}
      renderItem={(collection) => (
        <CollectionRow
          collection={collection}
          onPress={() =>
            navigation.navigate('Collection', { ownerId: uid, collectionId: collection.id })
          }
        />
      )}
      scroll={scroll}
      header={header}
      empty={
        <EmptyState
          icon="albums-outline"
          title="No public collections"
          message={
            uid === client.uid ? 'Make one public in your Library, and it shows here.' : undefined
          }
        />
      }
    />
  );
}

import { IconButton } from '@cratefold/ui';
import type { ReactElement } from 'react';

import { BackScreen } from '@/components/BackScreen';
import { OnceSynced } from '@/components/lists/OnceSynced';
import { Unavailable } from '@/components/remote/Unavailable';
import { useMember } from '@/member';
import type { ScreenProps } from '@/navigation/routes';

import { OwnCollection } from '../components/OwnCollection';
import { SharedCollection } from '../components/SharedCollection';
import { useMyCollection } from '../hooks/useMyCollections';

export function CollectionScreen({ route, navigation }: ScreenProps<'Collection'>): ReactElement {
  const { ownerId, collectionId } = route.params;
  const isMine = useMember().client.uid === ownerId;
  const mine = useMyCollection(collectionId);

  if (isMine && mine) {
    const edit = (): void => navigation.navigate('CollectionEditor', { collectionId });
    return (
      <BackScreen
        title="Collection"
        action={<IconButton icon="create-outline" label="Edit collection" onPress={edit} />}
      >
        <OwnCollection key={collectionId} collection={mine} />
      </BackScreen>
    );
  }
  return (
    <BackScreen title="Collection">
      {isMine ? (
        <OnceSynced>
          <Unavailable noun="collection" />
        </OnceSynced>
      ) : (
        <SharedCollection key={`${ownerId}/${collectionId}`} address={route.params} />
      )}
    </BackScreen>
  );
}

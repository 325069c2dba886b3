import { Touchable } from '@cratefold/ui';
import type { ReactElement } from 'react';

import { useAlbumSummary } from '@/member';
import { useAppNavigation } from '@/navigation/routes';

import { AlbumHeading } from './AlbumHeading';
import { titleOf } from './albumText';

export function AlbumLink({ albumId }: { albumId: string }): ReactElement {
  const navigation = useAppNavigation();
  const { data: album } = useAlbumSummary(albumId);
  return (
    <Touchable
      label={`Open ${titleOf(album)}`}
      onPress={() => navigation.navigate('Album', { albumId })}
    >
      <AlbumHeading albumId={albumId} />
    </Touchable>
  );
}

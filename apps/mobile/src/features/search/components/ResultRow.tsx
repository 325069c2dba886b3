import type { SearchResult } from '@cratefold/contracts';
import { Row } from '@cratefold/ui';
import type { ReactElement } from 'react';

import { AlbumRow } from '@/components/albums/AlbumRow';
import { UserAddedBadge } from '@/components/albums/UserAddedBadge';
import { Avatar } from '@/components/art/Avatar';
import { useAppNavigation } from '@/navigation/routes';

export function ResultRow({ result }: { result: SearchResult }): ReactElement {
  const navigation = useAppNavigation();
  const { id, title, subtitle } = result;

  switch (result.kind) {
    case 'artist':
      return (
        <Row
          title={title}
          subtitle={subtitle}
          leading={<Avatar name={title} uri={result.pictureUrl} />}
          onPress={() => navigation.navigate('Artist', { artistId: id })}
        />
      );
    case 'user':
      return (
        <Row
          title={title}
          subtitle={subtitle}
          leading={<Avatar name={title} photoKey={result.avatarKey} />}
          onPress={() => navigation.navigate('Profile', { uid: id })}
        />
      );
    default:
      return <AlbumRow album={result.album} trailing={<UserAddedBadge album={result.album} />} />;
  }
}

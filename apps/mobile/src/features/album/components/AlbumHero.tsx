import { ALBUM_TYPE_NAMES } from '@cratefold/contracts';
import { Badge, Text } from '@cratefold/ui';
import compact from 'lodash/compact';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlbumCover } from '@/components/albums/AlbumCover';
import { UserAddedBadge } from '@/components/albums/UserAddedBadge';
import { HeroCard } from '@/components/art/HeroCard';
import { formatDate } from '@/services/locale';

import type { AlbumSoFar } from '../hooks/useAlbum';
import { ArtistLink } from './ArtistLink';

export function AlbumHero({
  album,
  children,
}: PropsWithChildren<{ album: AlbumSoFar }>): ReactElement {
  const release = compact([album.releaseDate && formatDate(album.releaseDate), album.label]).join(
    ' · ',
  );
  return (
    <HeroCard
      title={album.title}
      art={<AlbumCover album={album} size={184} />}
      badges={
        <>
          <Badge text={ALBUM_TYPE_NAMES[album.type]} />
          <UserAddedBadge album={album} />
        </>
      }
    >
      <View style={styles.credits}>
        <ArtistLink album={album} />
        <Text variant="small" color="secondary" centered>
          {compact([release, album.genres?.join(', ')]).join('\n')}
        </Text>
      </View>
      {children}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  // The link's touch area is taller than its text.
  credits: { marginTop: -12, marginBottom: 8 },
});

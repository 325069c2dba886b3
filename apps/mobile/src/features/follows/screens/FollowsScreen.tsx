import { getFollowList, type FollowList } from '@cratefold/api';
import { EmptyState, Row } from '@cratefold/ui';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/art/Avatar';
import { BackScreen } from '@/components/BackScreen';
import { PagedList } from '@/components/remote/PagedList';
import { usePages } from '@/hooks/usePages';
import { useMember } from '@/member';
import { useAppNavigation, useGoToSearch, type ScreenProps } from '@/navigation/routes';
import { useLookup } from '@/state/useLookup';

const WORDS: Record<FollowList, { title: string; empty: string }> = {
  followers: { title: 'Followers', empty: 'No followers yet' },
  following: { title: 'Following', empty: 'Not following anyone yet' },
  artists: { title: 'Artists', empty: 'No artists followed yet' },
};

export function FollowsScreen({ route }: ScreenProps<'Follows'>): ReactElement {
  const { uid, list } = route.params;
  const { client } = useMember();
  const goToSearch = useGoToSearch();
  const ids = usePages(['follows', uid, list], (after) => getFollowList(client, uid, list, after));

  return (
    <BackScreen title={WORDS[list].title}>
      <PagedList
        list={ids}
        keyOf={(id) => id}
        renderItem={(id) =>
          list === 'artists' ? <ArtistRow artistId={id} /> : <PersonRow uid={id} />
        }
        empty={
          <EmptyState
            icon="people-outline"
            title={WORDS[list].empty}
            action={{ label: 'Search', onPress: goToSearch }}
          />
        }
      />
    </BackScreen>
  );
}

function PersonRow({ uid }: { uid: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const { data: person } = useLookup(useMember().people, uid);
  if (person === null) return null;
  return (
    <Row
      title={person?.displayName ?? 'Loading…'}
      subtitle={person && `@${person.handle}`}
      leading={<Avatar name={person?.displayName ?? ''} photoKey={person?.avatarKey} />}
      onPress={() => navigation.navigate('Profile', { uid })}
    />
  );
}

function ArtistRow({ artistId }: { artistId: string }): ReactElement {
  const navigation = useAppNavigation();
  const { data: artist } = useLookup(useMember().artists, artistId);
  return (
    <Row
      title={artist?.name ?? 'Loading…'}
      leading={<Avatar name={artist?.name ?? ''} uri={artist?.pictureUrl} />}
      onPress={() => navigation.navigate('Artist', { artistId })}
    />
  );
}

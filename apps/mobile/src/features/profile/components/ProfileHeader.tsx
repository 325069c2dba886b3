import { countOf, LIMITS, type Profile } from '@cratefold/contracts';
import { space } from '@cratefold/theme';
import { Button, Stack, Text } from '@cratefold/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlbumTile } from '@/components/albums/AlbumTile';
import { FollowMemberButton } from '@/features/follows';
import { useAlbumSummary, useMember } from '@/member';
import { useAppNavigation } from '@/navigation/routes';

import { FollowCounts } from './FollowCounts';
import { ProfilePictures } from './ProfilePictures';

export function ProfileHeader({ profile }: { profile: Profile }): ReactElement {
  const navigation = useAppNavigation();
  const isMine = useMember().client.uid === profile.id;

  return (
    <Stack inset gap="sm">
      <ProfilePictures profile={profile}>
        {isMine ? (
          <Button
            tone="secondary"
            label="Edit profile"
            onPress={() => navigation.navigate('EditProfile')}
          />
        ) : (
          <FollowMemberButton uid={profile.id} />
        )}
      </ProfilePictures>
      <View>
        <Text role="heading" variant="title">
          {profile.displayName}
        </Text>
        <Text variant="small" color="secondary">
          @{profile.handle} · {countOf(profile.logCount, 'album')} heard ·{' '}
          {countOf(profile.reviewCount, 'review')}
        </Text>
      </View>
      {profile.bio !== '' && <Text>{profile.bio}</Text>}
      <FollowCounts profile={profile} />
      <View aria-label="Favourite albums" style={styles.favourites}>
        {profile.favouriteAlbumIds.map((albumId) => (
          <Favourite key={albumId} albumId={albumId} />
        ))}
      </View>
    </Stack>
  );
}

function Favourite({ albumId }: { albumId: string }): ReactElement | null {
  return useAlbumSummary(albumId).data === null ? null : (
    <AlbumTile albumId={albumId} style={styles.favourite} />
  );
}

const styles = StyleSheet.create({
  favourites: { flexDirection: 'row', marginHorizontal: -space.xs },
  favourite: { width: `${100 / LIMITS.favouriteAlbums}%`, paddingHorizontal: space.xs },
});

import { countOf, type Artist } from '@cratefold/contracts';
import { colors, space } from '@cratefold/theme';
import { Inline, Stack, Text } from '@cratefold/ui';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Artwork } from '@/components/art/Artwork';
import { FollowArtistButton } from '@/features/follows';

export function ArtistBackdrop({ artist }: { artist: Artist }): ReactElement {
  return (
    <>
      <View style={styles.backdrop}>
        <Artwork seed={artist.name} uri={artist.pictureUrl} style={StyleSheet.absoluteFill} />
        <LinearGradient
          colors={[colors.clear, colors.page]}
          locations={[0.25, 0.92]}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <Stack inset gap="xs">
        <Text role="heading" variant="display">
          {artist.name}
        </Text>
        <Inline>
          <Stack fill>
            <Text color="secondary">{countOf(artist.followerCount, 'follower')}</Text>
          </Stack>
          <FollowArtistButton artistId={artist.id} />
        </Inline>
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { aspectRatio: 1.4, marginBottom: -space.section },
});

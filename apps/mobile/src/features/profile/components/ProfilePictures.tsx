import type { Profile } from '@cratefold/contracts';
import { colors, radii, sizes, space } from '@cratefold/theme';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Artwork } from '@/components/art/Artwork';
import { Avatar } from '@/components/art/Avatar';
import { usePhotoUrl } from '@/components/art/usePhotoUrl';

interface ProfilePicturesProps extends PropsWithChildren {
  profile: Profile;
  /** Photos that are chosen and not saved yet. */
  avatarUri?: string;
  bannerUri?: string;
}

/** The banner, the avatar over its edge, and the children beside the avatar. */
export function ProfilePictures({
  profile,
  avatarUri,
  bannerUri,
  children,
}: ProfilePicturesProps): ReactElement {
  const bannerUrl = usePhotoUrl(profile.bannerKey);
  return (
    <View>
      <Artwork seed={profile.handle} uri={bannerUri ?? bannerUrl} style={styles.banner} />
      <View style={styles.edge}>
        <View style={styles.ring}>
          <Avatar
            name={profile.displayName}
            photoKey={profile.avatarKey}
            uri={avatarUri}
            size={sizes.avatar}
          />
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { height: sizes.banner, borderRadius: radii.card },
  edge: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    marginTop: -40,
    paddingLeft: space.md,
  },
  ring: { padding: space.xs, borderRadius: radii.pill, backgroundColor: colors.page },
});

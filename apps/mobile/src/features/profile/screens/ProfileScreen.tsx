import { watchProfile } from '@cratefold/api';
import type { Profile } from '@cratefold/contracts';
import { IconButton, optionsFrom, Screen, Segments, Stack } from '@cratefold/ui';
import { useState, type ReactElement } from 'react';

import { BackScreen } from '@/components/BackScreen';
import { Loaded } from '@/components/remote/Loaded';
import { useScrollKeeper } from '@/components/remote/useScrollKeeper';
import { PublicCollections } from '@/features/collections';
import { HeardAlbums } from '@/features/logs';
import { MemberReviews } from '@/features/reviews';
import { useLive } from '@/hooks/useLive';
import { useMember, useMyProfile } from '@/member';
import type { ScreenProps } from '@/navigation/routes';

import { ProfileHeader } from '../components/ProfileHeader';

const TABS = { reviews: 'Reviews', heard: 'Heard', collections: 'Collections' };
const LISTS = { reviews: MemberReviews, heard: HeardAlbums, collections: PublicCollections };

export function MyProfileScreen({ navigation }: ScreenProps<'MyProfile'>): ReactElement {
  return (
    <Screen
      title="Profile"
      action={
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <ProfileBody profile={useMyProfile()} />
    </Screen>
  );
}

export function ProfileScreen({ route }: ScreenProps<'Profile'>): ReactElement {
  const { uid } = route.params;
  const { client } = useMember();
  const remote = useLive<Profile | null>(uid, (observer) => watchProfile(client, uid, observer));
  return (
    <BackScreen title="Profile">
      <Loaded remote={remote} noun="profile">
        {(profile) => <ProfileBody profile={profile} />}
      </Loaded>
    </BackScreen>
  );
}

function ProfileBody({ profile }: { profile: Profile }): ReactElement {
  const [tab, setTab] = useState<keyof typeof TABS>('reviews');
  const scroll = useScrollKeeper();
  const TabList = LISTS[tab];
  const header = (
    <Stack gap="lg">
      <ProfileHeader profile={profile} />
      <Segments options={optionsFrom(TABS)} value={tab} onChange={setTab} />
    </Stack>
  );
  return <TabList uid={profile.id} header={header} scroll={scroll} />;
}

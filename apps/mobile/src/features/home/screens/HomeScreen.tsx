import { IconButton, optionsFrom, Screen, Segments } from '@cratefold/ui';
import { useState, type ReactElement } from 'react';

import { OfflineBanner } from '@/components/remote/OfflineBanner';
import type { ScreenProps } from '@/navigation/routes';

import { Discover } from '../components/Discover';
import { FriendsFeed } from '../components/FriendsFeed';

const TABS = { friends: 'Friends', discover: 'Discover' };

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const [tab, setTab] = useState<keyof typeof TABS>('friends');
  const speedrate = (): void => navigation.navigate('Speedrate', { source: 'popular' });
  return (
    <Screen
      title="Cratefold"
      action={<IconButton icon="flash-outline" label="Speedrate" onPress={speedrate} />}
    >
      <Segments options={optionsFrom(TABS)} value={tab} onChange={setTab} />
      <OfflineBanner consequence="Your Library still works." />
      {tab === 'friends' ? <FriendsFeed /> : <Discover />}
    </Screen>
  );
}

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AlbumScreen, TracklistScreen, TrackScreen } from '@/features/album';
import { ArtistScreen } from '@/features/artist';
import { AddAlbumsScreen, CollectionEditorScreen, CollectionScreen } from '@/features/collections';
import { DeleteAccountScreen } from '@/features/deletion';
import { FollowsScreen } from '@/features/follows';
import { ChartScreen, HomeScreen } from '@/features/home';
import { LibraryScreen } from '@/features/library';
import { ManualAddScreen } from '@/features/manual-add';
import { ModerationScreen } from '@/features/moderation';
import { EditProfileScreen, MyProfileScreen, ProfileScreen } from '@/features/profile';
import { ReviewEditorScreen, ReviewScreen } from '@/features/reviews';
import { ScanScreen } from '@/features/scan';
import { SearchScreen } from '@/features/search';
import { SettingsScreen } from '@/features/settings';
import { OwnedItemScreen, SaleReportScreen } from '@/features/shelf';
import { SpeedrateScreen } from '@/features/speedrate';

import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

export function TabStack({ first }: { first: keyof Routes }): ReactElement {
  return (
    <Stack.Navigator initialRouteName={first} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="Library" component={LibraryScreen} />
      <Stack.Screen name="MyProfile" component={MyProfileScreen} />

      <Stack.Screen name="Album" component={AlbumScreen} />
      <Stack.Screen name="Artist" component={ArtistScreen} />
      <Stack.Screen name="Chart" component={ChartScreen} />
      <Stack.Screen name="Collection" component={CollectionScreen} />
      <Stack.Screen name="Follows" component={FollowsScreen} />
      <Stack.Screen name="Moderation" component={ModerationScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="Review" component={ReviewScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Track" component={TrackScreen} />
      <Stack.Screen name="Tracklist" component={TracklistScreen} />

      <Stack.Screen name="AddAlbums" component={AddAlbumsScreen} />
      <Stack.Screen name="CollectionEditor" component={CollectionEditorScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="ManualAdd" component={ManualAddScreen} />
      <Stack.Screen name="OwnedItem" component={OwnedItemScreen} />
      <Stack.Screen name="ReviewEditor" component={ReviewEditorScreen} />
      <Stack.Screen name="SaleReport" component={SaleReportScreen} />
      <Stack.Screen name="Scan" component={ScanScreen} />
      <Stack.Screen
        name="Speedrate"
        component={SpeedrateScreen}
        options={{ gestureEnabled: false }}
      />
    </Stack.Navigator>
  );
}

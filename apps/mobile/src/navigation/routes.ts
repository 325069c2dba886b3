import type { Chart, CollectionAddress, FollowList } from '@cratefold/api';
import type { RecordToValue, ReviewId } from '@cratefold/contracts';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

/** Every tab has a stack of all these, so the tab bar stays in place over any of them. */
export type Routes = {
  Home: undefined;
  Search: undefined;
  Library: undefined;
  MyProfile: undefined;

  Album: { albumId: string; scannedBarcode?: string };
  Artist: { artistId: string };
  Chart: { chart: Chart };
  Collection: CollectionAddress;
  Follows: { uid: string; list: FollowList };
  Moderation: undefined;
  Profile: { uid: string };
  Review: ReviewId;
  Settings: undefined;
  Track: { albumId: string; position: number };
  Tracklist: { albumId: string };

  AddAlbums: { collectionId: string };
  CollectionEditor: { collectionId?: string };
  DeleteAccount: undefined;
  EditProfile: undefined;
  ManualAdd: { barcode?: string; title?: string };
  OwnedItem: { itemId: string };
  ReviewEditor: { albumId: string };
  SaleReport: RecordToValue;
  Scan: undefined;
  Speedrate: { source: 'queue' | 'popular' };
};

export type TabRoutes = Record<
  'HomeTab' | 'SearchTab' | 'LibraryTab' | 'ProfileTab',
  NavigatorScreenParams<Routes> | undefined
>;

export type VisitorRoutes = {
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: { email: string };
  SignInByLink: { email: string };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type VisitorScreenProps<Name extends keyof VisitorRoutes> = NativeStackScreenProps<
  VisitorRoutes,
  Name
>;

export function useAppNavigation(): NativeStackNavigationProp<Routes & TabRoutes> {
  return useNavigation();
}

export function useGoToSearch(): () => void {
  const navigation = useAppNavigation();
  return () => navigation.navigate('SearchTab', { screen: 'Search', pop: true });
}

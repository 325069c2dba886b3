export { FollowArtistButton, FollowMemberButton } from './components/FollowButtons';
export { FollowsScreen } from './screens/FollowsScreen';

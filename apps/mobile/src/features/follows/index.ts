export { FollowArtistButton, FollowMemberButton } from './components/FollowButtons';
export { followeesQuery } from './followeesQuery';
export { FollowsScreen } from './screens/FollowsScreen';

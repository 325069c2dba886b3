export { EditProfileScreen } from './screens/EditProfileScreen';
export { MyProfileScreen, ProfileScreen } from './screens/ProfileScreen';

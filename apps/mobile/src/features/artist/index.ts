export { ArtistScreen } from './screens/ArtistScreen';

export { AlbumScreen } from './screens/AlbumScreen';
export { TracklistScreen } from './screens/TracklistScreen';
export { TrackScreen } from './screens/TrackScreen';

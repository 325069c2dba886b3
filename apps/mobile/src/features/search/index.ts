export { useAlbumSearch } from './hooks/useAlbumSearch';
export { SearchScreen } from './screens/SearchScreen';
export { SearchNotices } from './components/SearchNotices';

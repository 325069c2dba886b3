export { AlbumReviews } from './components/AlbumReviews';
export { MemberReviews } from './components/MemberReviews';
export { LANGUAGE_FILTERS, REVIEW_SORTS } from './components/ReviewFilterBar';
export { ReviewEditorScreen } from './screens/ReviewEditorScreen';
export { ReviewScreen } from './screens/ReviewScreen';

export { AddToCollectionSheet } from './components/AddToCollectionSheet';
export { MyCollections } from './components/MyCollections';
export { PendingDeletions } from './components/PendingDeletions';
export { PublicCollections } from './components/PublicCollections';
export { useMyCollections } from './hooks/useMyCollections';
export { AddAlbumsScreen } from './screens/AddAlbumsScreen';
export { CollectionEditorScreen } from './screens/CollectionEditorScreen';
export { CollectionScreen } from './screens/CollectionScreen';

export { AddToCollectionSheet } from './components/AddToCollectionSheet';
export { MyCollections } from './components/MyCollections';
export { PublicCollections } from './components/PublicCollections';
export { useMyCollections } from './hooks/useMyCollections';
export { AddAlbumsScreen } from './screens/AddAlbumsScreen';
export { CollectionEditorScreen } from './screens/CollectionEditorScreen';
export { CollectionScreen } from './screens/CollectionScreen';

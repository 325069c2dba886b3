export { PhotoButton } from './components/PhotoButton';
export { usePhotoAccess } from './hooks/usePhotoAccess';
export { usePhotoUpload, type PhotoUpload } from './hooks/usePhotoUpload';

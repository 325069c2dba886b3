export * from './gestures';
export * from './phone';
export * from './routes';
export { answerPhotoAccess } from './stand-ins';

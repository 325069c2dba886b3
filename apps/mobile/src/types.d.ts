import 'firebase/auth';

declare module 'firebase/auth' {
  /** In the package's React Native build, but missing from its types. */
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

import { createClient, createMediaStore } from '@cratefold/api';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';
import { nativeCamera } from '@/services/nativeCamera';
import { NativeDatePicker } from '@/services/NativeDatePicker';
import { nativeFiles } from '@/services/nativeFiles';
import type { Photo, Services } from '@/services/services';

import { functionsUrlOn } from '../addresses';
import { connectToEmulators, FIREBASE_OPTIONS } from '../emulators';
import { browserStandIns } from './browserStandIns';

export function createDevAppServices(): Services {
  const isBrowser = Platform.OS === 'web';
  const host = process.env.EXPO_PUBLIC_DEV_HOST;
  const persistence = isBrowser ? browserLocalPersistence : getReactNativePersistence(AsyncStorage);
  const client = connectToEmulators(createClient(FIREBASE_OPTIONS, persistence), host);
  const functionsUrl = functionsUrlOn(host);

  return {
    client,
    functionsUrl,
    media: createMediaStore(client, functionsUrl),
    resizePhoto: readWithoutResizing,
    ...(isBrowser
      ? browserStandIns
      : { DatePicker: NativeDatePicker, camera: nativeCamera, files: nativeFiles }),
  };
}

/** The real resizer needs a native build, which Expo Go is not. The server resizes in any case. */
async function readWithoutResizing(uri: string): Promise<Photo> {
  const response = await fetch(uri);
  return { uri, bytes: new Uint8Array(await response.arrayBuffer()), mime: 'image/jpeg' };
}

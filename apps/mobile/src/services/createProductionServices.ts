import { createClient, createMediaStore } from '@cratefold/api';
import { FUNCTIONS_REGION } from '@cratefold/contracts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';

import { nativeCamera } from './nativeCamera';
import { NativeDatePicker } from './NativeDatePicker';
import { nativeFiles } from './nativeFiles';
import { resizePhoto } from './resizePhoto';
import type { Services } from './services';

export function createProductionServices(): Services {
  // Expo fills these in when it bundles, and only where each is spelled out in full.
  const projectId = required(
    'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
    process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  );
  const apiKey = required('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY);

  const client = createClient({ projectId, apiKey }, getReactNativePersistence(AsyncStorage));
  const functionsUrl = `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`;
  return {
    client,
    functionsUrl,
    media: createMediaStore(client, functionsUrl),
    resizePhoto,
    DatePicker: NativeDatePicker,
    camera: nativeCamera,
    files: nativeFiles,
  };
}

function required(name: string, value: string | undefined): string {
  if (!value) throw new Error(`${name} is not set. See apps/mobile/.env.example.`);
  return value;
}

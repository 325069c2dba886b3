import { FUNCTIONS_REGION } from '@cratefold/contracts';

import config from '../firebase.dev.json';

/** Firebase treats a `demo-` project as local, and never looks for it in the cloud. */
export const PROJECT_ID = 'demo-cratefold';

export const LOOPBACK = '127.0.0.1';

export const PORTS = {
  auth: config.emulators.auth.port,
  firestore: config.emulators.firestore.port,
  functions: config.emulators.functions.port,
  hub: config.emulators.hub.port,
  inbox: 2525,
  sampleSound: 5002,
  expo: 8081,
};

/** What `firebase-admin` needs in its environment in order to use the emulators alone. */
export const ADMIN_ENVIRONMENT = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
};

export function functionsUrlOn(host = LOOPBACK, port = PORTS.functions): string {
  return `http://${host}:${port}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
}

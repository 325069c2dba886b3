import { FUNCTIONS_REGION } from '@cratefold/contracts';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { disableNetwork, enableNetwork, getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

export interface Client {
  auth: Auth;
  db: Firestore;
  functions: Functions;
}

/** A client, and who is signed in on it. */
export interface UserClient extends Client {
  uid: string;
}

export function createClient(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): Client {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    db: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}

const disconnected = new WeakSet<Firestore>();

/** Firestore cannot see a phone's signal. Untold, it can take a minute to notice that it is back. */
export async function setConnected({ db }: Client, isConnected: boolean): Promise<void> {
  if (!isConnected) {
    disconnected.add(db);
    await disableNetwork(db);
  } else if (disconnected.delete(db)) {
    // Enabling a network that is already on opens a second stream, and the two crash the SDK.
    await enableNetwork(db);
  }
}

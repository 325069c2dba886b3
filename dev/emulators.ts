import type { Client } from '@cratefold/api';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { LOOPBACK, PORTS, PROJECT_ID } from './addresses';

export const FIREBASE_OPTIONS = { projectId: PROJECT_ID, apiKey: 'any' };

export type EmulatorPorts = Record<'auth' | 'firestore' | 'functions', number>;

export function connectToEmulators(
  client: Client,
  host = LOOPBACK,
  ports: EmulatorPorts = PORTS,
): Client {
  connectAuthEmulator(client.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(client.db, host, ports.firestore);
  connectFunctionsEmulator(client.functions, host, ports.functions);
  return client;
}

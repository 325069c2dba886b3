import { readFileSync } from 'node:fs';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  setLogLevel,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';
import once from 'lodash/once';

import { LOOPBACK, PORTS } from '../../dev/addresses';
import { PROFILE } from './documents';

// A project of its own, in which no trigger runs, so that only the rules decide.

let environment: RulesTestEnvironment;

function person(uid: string | null, claims = {}) {
  const db = once(() =>
    (uid
      ? environment.authenticatedContext(uid, { auth_time: 2000, ...claims })
      : environment.unauthenticatedContext()
    ).firestore(),
  );
  return {
    db,
    get: (path) => getDoc(doc(db(), path)),
    list: (path) => getDocs(collection(db(), path)),
    set: (path, data) => setDoc(doc(db(), path), data),
    update: (path, data) => updateDoc(doc(db(), path), data),
    delete: (path) => deleteDoc(doc(db(), path)),
    /** One batch. Null deletes. */
    write: (documents) => writeAll(db(), documents),
  };
}

function writeAll(db, documents) {
  const batch = writeBatch(db);
  for (const [path, data] of Object.entries(documents)) {
    if (data) batch.set(doc(db, path), data);
    else batch.delete(doc(db, path));
  }
  return batch.commit();
}

export const owner = person('owner');
export const stranger = person('stranger');
export const moderator = person('moderator');
export const withoutProfile = person('newcomer');
export const signedOut = person(null);
/** The owner's token from a session that has since been ended. */
export const endedSession = person('owner', { auth_time: 999 });

/** Writes as the server. Null deletes. */
export function seed(documents) {
  return environment.withSecurityRulesDisabled((server) => writeAll(server.firestore(), documents));
}

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-rules-${process.pid}`,
    firestore: {
      host: LOOPBACK,
      port: PORTS.firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
});

beforeEach(async () => {
  await environment.clearFirestore();
  await seed({
    'profiles/owner': PROFILE,
    'profiles/stranger': PROFILE,
    'profiles/moderator': { ...PROFILE, role: 'moderator' },
    'profiles/stranger/reviews/blue': { hidden: false },
    'albums/blue': { title: 'Blue' },
    'artists/joni': { name: 'Joni Mitchell' },
  });
});

afterAll(() => environment.cleanup());

import { randomBytes } from 'node:crypto';

import { claimHandle, createClient, signIn, type Client } from '@cratefold/api';
import { paths } from '@cratefold/contracts';
import { deleteApp } from 'firebase/app';
import { createUserWithEmailAndPassword, inMemoryPersistence } from 'firebase/auth';
import { setLogLevel, terminate } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';

import { LOOPBACK, PORTS } from '../../dev/addresses';
import { connectToEmulators, FIREBASE_OPTIONS, type EmulatorPorts } from '../../dev/emulators';
import { PASSWORD } from '../../dev/logins';
import { db } from './server';

// Tests cut connections and break rules on purpose, and the SDK logs each time.
setLogLevel('silent');

const opened = new Set<Client['db']>();

export function unique(prefix: string) {
  return prefix + randomBytes(5).toString('hex');
}

/** Signed out. */
export function createVisitor(ports: EmulatorPorts = PORTS) {
  const client = createClient(FIREBASE_OPTIONS, inMemoryPersistence, unique('app'));
  opened.add(client.db);
  return connectToEmulators(client, LOOPBACK, ports);
}

/** Signed in, without a profile. */
export async function createUser(email = `${unique('mail')}@example.com`) {
  const client = createVisitor();
  const { user } = await createUserWithEmailAndPassword(client.auth, email, PASSWORD);
  return { ...client, uid: user.uid, email, password: PASSWORD };
}

export async function createMember(handle = unique('member')) {
  const user = await createUser();
  await claimHandle(user, { handle, language: 'en' });
  return { ...user, handle };
}

export type TestMember = Awaited<ReturnType<typeof createMember>>;

export async function createModerator() {
  const member = await createMember();
  await db.doc(paths.profile(member.uid)).update({ role: 'moderator' });
  return member;
}

/** The same member, signed in on a client of its own. */
export async function signInAgain(member: TestMember, ports?: EmulatorPorts) {
  const client = createVisitor(ports);
  await signIn(client, member);
  return { ...member, ...client };
}

/** Calls a Function with anything at all, as a client other than the app could. */
export async function callRaw(client: Client, name: string, data?: unknown) {
  return (await httpsCallable(client.functions, name)(data)).data;
}

export async function closeClient({ db: firestore }: Pick<Client, 'db'>) {
  if (!opened.delete(firestore)) return;
  await terminate(firestore);
  await deleteApp(firestore.app);
}

export async function closeClients() {
  await Promise.all([...opened].map((firestore) => closeClient({ db: firestore })));
}

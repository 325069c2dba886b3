import { ADMIN_ENVIRONMENT, LOOPBACK, PORTS, PROJECT_ID } from '../../dev/addresses';
import { createDevServices } from '../../dev/backend/services';
import { eventually } from './eventually';

Object.assign(process.env, ADMIN_ENVIRONMENT);

/** The server's own view of the emulators, which no rule restricts. */
export const services = createDevServices();
export const { db, auth } = services;

export async function read(path: string) {
  return (await db.doc(path).get()).data();
}

export async function idsIn(path: string, orderedBy = '__name__') {
  const { docs } = await db.collection(path).orderBy(orderedBy).get();
  return docs.map((snapshot) => snapshot.id);
}

/** Expects a document to have these fields once the triggers have run. */
export function settlesTo(path: string, fields: object) {
  return eventually(async () => expect(await read(path)).toMatchObject(fields));
}

/** The kinds of mail that Firebase Auth itself has sent to an address. */
export async function authMailsTo(email: string) {
  const reply = await fetch(
    `http://${LOOPBACK}:${PORTS.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );
  const { oobCodes } = await reply.json();
  return oobCodes.filter((mail) => mail.email === email).map((mail) => mail.requestType);
}

let triggers = 'enable';

/** They are switched back on after each test file. */
export async function switchTriggers(wanted: 'enable' | 'disable') {
  if (wanted === triggers) return;
  triggers = wanted;
  await fetch(`http://${LOOPBACK}:${PORTS.hub}/functions/${wanted}BackgroundTriggers`, {
    method: 'PUT',
  });
}

/** A running trigger can hold a lock that makes a try fail. */
export function emptyTheEmulators() {
  return eventually(tryToEmpty);
}

async function tryToEmpty() {
  const project = `emulator/v1/projects/${PROJECT_ID}`;
  const replies = await Promise.all([
    fetch(`http://${LOOPBACK}:${PORTS.firestore}/${project}/databases/(default)/documents`, {
      method: 'DELETE',
    }),
    fetch(`http://${LOOPBACK}:${PORTS.auth}/${project}/accounts`, { method: 'DELETE' }),
  ]);
  expect(replies.map((reply) => reply.status)).toEqual([200, 200]);
}

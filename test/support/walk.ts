import { auth, db } from './server';

/** Every document by path, found by listing, so that nothing depends on knowing the paths. */
export async function walkDatabase(parent = db) {
  const found = {};
  for (const collection of await parent.listCollections()) {
    // This also lists a deleted document that still has something below it.
    const references = await collection.listDocuments();
    for (const snapshot of (await collection.get()).docs) {
      found[snapshot.ref.path] = snapshot.data();
    }
    Object.assign(
      found,
      ...(await Promise.all(references.map((reference) => walkDatabase(reference)))),
    );
  }
  return found;
}

/** The places in Firestore and Auth whose path or content holds any of these texts. */
export async function tracesOf(texts: string[]) {
  const { users } = await auth.listUsers();
  const everything = [
    ...Object.entries(await walkDatabase()),
    ...users.map((user) => [`Auth user ${user.uid}`, user]),
  ];
  return everything
    .filter((place) => texts.some((text) => JSON.stringify(place).includes(text)))
    .map(([path]) => path);
}

import { closeClients } from './clients';
import { eventually } from './eventually';
import { db, emptyTheEmulators, switchTriggers } from './server';

// A trigger left from the last file can hold a lock that makes emptying fail once.
beforeAll(() => eventually(emptyTheEmulators));

afterAll(async () => {
  await closeClients();
  await switchTriggers('enable');
  await db.terminate();
});

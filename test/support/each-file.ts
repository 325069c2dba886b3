import { closeClients } from './clients';
import { db, emptyTheEmulators, switchTriggers } from './server';

afterAll(async () => {
  await closeClients();
  await emptyTheEmulators();
  await switchTriggers('enable');
  await db.terminate();
});

import { createInterface } from 'node:readline';

import { paths } from '@cratefold/contracts';

import { removeAccount } from '../deletion/remove-account';
import { findUser } from '../shared/members';
import { runCommand } from './run-command';

void runCommand(async (firebase) => {
  const email = process.argv[2]?.trim().toLowerCase();
  if (!email) throw new Error('Usage: npm run account:delete -- EMAIL');
  const user = await findUser(firebase.auth, { email });
  if (!user) throw new Error(`No account has the address ${email}.`);

  const profile = await firebase.db.doc(paths.profile(user.uid)).get();
  const name = profile.exists ? `@${profile.get('handle')} (${email})` : email;
  console.log(`Delete ${name} and all their data, for good? Type "yes" to go on.`);
  if ((await readAnswer()) !== 'yes') throw new Error('Nothing was deleted.');

  await removeAccount(firebase, user.uid);
  console.log(`Deleted ${name}.`);
});

async function readAnswer(): Promise<string> {
  const terminal = createInterface({ input: process.stdin });
  const { value = '' } = await terminal[Symbol.asyncIterator]().next();
  terminal.close();
  return value.trim().toLowerCase();
}

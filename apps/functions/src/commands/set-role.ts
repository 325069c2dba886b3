import { normaliseHandle, paths, ROLES } from '@cratefold/contracts';

import { runCommand } from './run-command';

void runCommand(async ({ db }) => {
  const handle = normaliseHandle(process.argv[2] ?? '');
  const role = ROLES.find((candidate) => candidate === process.argv[3]?.toLowerCase());
  if (!handle || !role) throw new Error(`Usage: npm run role -- HANDLE ${ROLES.join('|')}`);

  const { docs } = await db.collection(paths.profiles).where('handle', '==', handle).get();
  if (!docs[0]) throw new Error(`Nobody has the handle @${handle}.`);

  await docs[0].ref.update({ role });
  console.log(`@${handle} is now a ${role}.`);
});

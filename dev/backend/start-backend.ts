import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import pick from 'lodash/pick';

import { LOOPBACK, PORTS } from '../addresses';
import { loadSampleData } from '../sample-data/load';
import { serveSampleSound } from '../sample-data/sound';
import { startInbox } from './inbox';
import { requireFreePorts } from './prerequisites';
import { createDevServices } from './services';
import { startEmulators } from './start-emulators';

/** Loopback or, with `--lan`, this computer's address on its network. */
export function hostFromArguments(): string {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
  if (!values.lan) return LOOPBACK;

  const interfaces = Object.values(networkInterfaces()).flat();
  const lan = interfaces.find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lan) throw new Error('--lan needs a network, and this computer is on none.');
  return lan.address;
}

export async function startBackend(host: string): Promise<void> {
  await requireFreePorts(pick(PORTS, ['inbox', 'sampleSound']));
  await startEmulators({ host });
  await startInbox(({ to, link }) => console.log(`Mail for ${to}: ${link}`));

  console.log('Loading the sample data.');
  await loadSampleData(createDevServices(), await serveSampleSound(host));
  console.log(`Backend ready on ${host}. The test logins are in dev/logins.ts.`);
}

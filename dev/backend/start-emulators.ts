import { createWriteStream, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { PassThrough } from 'node:stream';

import pick from 'lodash/pick';

import { bundleFunctions } from '../../apps/functions/bundle';
import config from '../../firebase.dev.json';
import { ADMIN_ENVIRONMENT, LOOPBACK, PORTS, PROJECT_ID } from '../addresses';
import { requireFreePorts, requireProgram } from './prerequisites';
import { ROOT, startProcess } from './script';

const LOG_FILE = 'emulators.log';

/** Builds the Functions, starts the emulators, and points this process's `firebase-admin` at them. */
export async function startEmulators({
  host = LOOPBACK,
  entry = 'dev/functions.ts',
} = {}): Promise<void> {
  requireProgram('java', 'The Firestore emulator needs Java 17 or later.');
  requireProgram('firebase', 'Install the Firebase CLI: npm install --global firebase-tools@14');
  await requireFreePorts(pick(PORTS, ['auth', 'firestore', 'functions', 'hub']));
  bundleFunctions(path.join(ROOT, entry), path.join(ROOT, config.functions.source));

  console.log(`Starting the Firebase emulators. Their output goes to ${LOG_FILE}.`);
  const args = [
    '--only',
    'auth,firestore,functions',
    '--project',
    PROJECT_ID,
    '--config',
    configFileFor(host),
  ];
  const emulators = startProcess('firebase', ['emulators:start', ...args], {
    // Out of reach of Ctrl-C: given two signals, the CLI quits at once and leaves Java running.
    detached: true,
    env: { ...process.env, DEV_HOST: host, METADATA_SERVER_DETECTION: 'none' },
  });
  const output = new PassThrough();
  emulators.stdout?.pipe(output, { end: false });
  emulators.stderr?.pipe(output, { end: false });
  output.pipe(createWriteStream(path.join(ROOT, LOG_FILE)));

  await new Promise<void>((resolve, reject) => {
    const giveUp = (): void => reject(new Error(`The emulators did not start. See ${LOG_FILE}.`));
    emulators.on('exit', giveUp);
    createInterface(output).on('line', (line) => {
      if (line.includes('Failed to load function definition')) giveUp();
      if (line.includes('All emulators ready')) resolve();
      if (line.includes('To reset the password') && process.stdout.isTTY) console.log(line);
    });
  });
  Object.assign(process.env, ADMIN_ENVIRONMENT);
}

/** The CLI takes the address to listen on from a file alone. */
function configFileFor(host: string): string {
  if (host === LOOPBACK) return 'firebase.dev.json';
  const open = structuredClone(config);
  for (const name of ['auth', 'firestore', 'functions'] as const) {
    open.emulators[name].host = '0.0.0.0';
  }
  writeFileSync(path.join(ROOT, 'firebase.lan.json'), JSON.stringify(open));
  return 'firebase.lan.json';
}

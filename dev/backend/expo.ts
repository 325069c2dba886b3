import type { SpawnOptions } from 'node:child_process';
import path from 'node:path';

import { LOOPBACK, PORTS } from '../addresses';
import { ROOT, runProcess } from './script';

/** Serves the app from its dev entry, until it is stopped. */
export function runExpo(host: string, options: SpawnOptions = {}): Promise<void> {
  const reach = host === LOOPBACK ? '--localhost' : '--lan';
  return runProcess('expo', ['start', '--go', reach, '--port', String(PORTS.expo)], {
    cwd: path.join(ROOT, 'dev'),
    env: { ...process.env, EXPO_PUBLIC_DEV_HOST: host },
    ...options,
  });
}

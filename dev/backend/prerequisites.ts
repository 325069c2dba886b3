import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { LOOPBACK } from '../addresses';

export function requireProgram(command: string, advice: string): void {
  const { status } = spawnSync(command, ['--version']);
  if (status !== 0) throw new Error(`Cannot run "${command}". ${advice}`);
}

export async function requireFreePorts(ports: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    const probe = createServer().listen(port, LOOPBACK);
    await once(probe, 'listening').catch(() => {
      throw new Error(`Port ${port} (${name}) is in use. Stop what is using it, and try again.`);
    });
    await once(probe.close(), 'close');
  }
}

import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');

const cleanUps: (() => unknown)[] = [];
let isStopping = false;

/** Runs when the script ends, however it ends. The last one added runs first. */
function onStop(cleanUp: () => unknown): void {
  cleanUps.unshift(cleanUp);
}

async function stop(exitCode: number): Promise<void> {
  if (isStopping) return;
  isStopping = true;
  for (const cleanUp of cleanUps) await cleanUp();
  process.exit(exitCode);
}

/** Runs a script that starts other processes, and leaves none of them running. */
export function runScript(main: () => Promise<unknown>, { exitCodeOnSignal = 1 } = {}): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => stop(exitCodeOnSignal));
  }
  process.on('uncaughtException', fail);
  main().then(() => stop(0), fail);
}

function fail(error: Error): void {
  if (!isStopping) console.error(error.message);
  void stop(1);
}

export function startProcess(command: string, args: string[], options: SpawnOptions): ChildProcess {
  const child = spawn(command, args, { cwd: ROOT, ...options });
  const exited = once(child, 'exit');
  onStop(() => child.kill('SIGINT') && exited);
  return child;
}

/** Runs a program in this terminal, and rejects if it fails. */
export async function runProcess(
  command: string,
  args: string[],
  options: SpawnOptions = {},
): Promise<void> {
  const [exitCode] = await once(
    startProcess(command, args, { stdio: 'inherit', ...options }),
    'exit',
  );
  if (exitCode !== 0) throw new Error(`${command} failed.`);
}

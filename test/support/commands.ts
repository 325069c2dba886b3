import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';

/** Runs an npm script as an operator would, against the emulators. */
export async function npmRun(script: string, args: string[], { input = '', env = {} } = {}) {
  const child = spawn('npm', ['run', '--silent', script, '--', ...args], {
    env: { ...process.env, ...env },
  });
  child.stdin.end(input);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { stdout, stderr, exitCode };
}

export function scratchFile(name: string, content: string | Buffer) {
  const file = path.join(mkdtempSync(path.join(tmpdir(), 'cratefold-')), name);
  writeFileSync(file, content);
  return file;
}

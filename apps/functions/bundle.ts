import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';
import omitBy from 'lodash/omitBy';

import manifest from './package.json';

/**
 * Makes a folder that Firebase can deploy or emulate. A deploy cannot install workspace packages,
 * so those go inside the bundle, and only npm's stay in its `package.json`.
 */
export function bundleFunctions(entry: string, folder: string): void {
  const dependencies = omitBy(manifest.dependencies, (_, name) => name.startsWith('@cratefold/'));
  buildSync({
    entryPoints: [entry],
    outfile: path.join(folder, 'index.js'),
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    external: Object.keys(dependencies),
  });
  const deployed = { name: 'cratefold-functions', private: true, main: 'index.js', dependencies };
  writeFileSync(path.join(folder, 'package.json'), JSON.stringify(deployed, null, 2));
}

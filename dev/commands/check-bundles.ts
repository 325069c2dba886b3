import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { ROOT, runScript } from '../backend/script';

const MOST_BYTES = 5_500_000;

// Checks what `npm run build:mobile` made.
runScript(async () => {
  for (const platform of ['ios', 'android']) {
    const folder = path.join(ROOT, 'apps/mobile/dist/_expo/static/js', platform);
    const bundle = path.join(
      folder,
      readdirSync(folder).find((name) => !name.endsWith('.map')) ?? '',
    );
    const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
    const { size } = statSync(bundle);
    console.log(`${platform}: ${(size / 1_000_000).toFixed(2)} MB from ${sources.length} modules`);

    const strays = sources.filter((source) => /^\/(dev|test|bench)\//.test(source));
    if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}`);
    if (size > MOST_BYTES) throw new Error(`The ${platform} bundle is over ${MOST_BYTES} bytes`);
  }
});

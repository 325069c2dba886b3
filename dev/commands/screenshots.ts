import { setTimeout } from 'node:timers/promises';

import { LOOPBACK, PORTS } from '../addresses';
import { runExpo } from '../backend/expo';
import { requireFreePorts } from '../backend/prerequisites';
import { runScript } from '../backend/script';
import { startBackend } from '../backend/start-backend';
import { PREVIEW_URL } from '../screenshots/preview';
import { findChromium, takeScreenshots } from '../screenshots/take-screenshots';

runScript(async () => {
  const chromium = findChromium();
  await requireFreePorts({ expo: PORTS.expo });
  await startBackend(LOOPBACK);
  await Promise.race([
    runExpo(LOOPBACK, { stdio: 'ignore' }),
    untilPreviewAnswers().then(() => takeScreenshots(chromium)),
  ]);
});

async function untilPreviewAnswers(): Promise<void> {
  while (!(await fetch(PREVIEW_URL).catch(() => null))) await setTimeout(500);
}

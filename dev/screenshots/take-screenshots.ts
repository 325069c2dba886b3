import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium } from 'playwright-core';

import { ROOT } from '../backend/script';
import { accountTour, newcomerTour } from './account-tours';
import { catalogueTour, moderatorTour, socialTour } from './browsing-tours';
import { collectionsTour, collectorTour } from './library-tours';
import { Preview } from './preview';
import { statesTour } from './states-tour';
import { offlineTour, outageTour } from './trouble-tours';

const TOURS = [
  catalogueTour,
  socialTour,
  collectionsTour,
  collectorTour,
  moderatorTour,
  newcomerTour,
  offlineTour,
  outageTour,
  statesTour,
  accountTour,
];

const PHONES = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

export function findChromium(): string {
  const onPath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((folder) => path.join(folder, 'chromium'));
  const found = process.env.CHROMIUM ?? onPath.find((candidate) => existsSync(candidate));
  if (!found) throw new Error('Cannot find "chromium". Install it, or set CHROMIUM to its path.');
  return found;
}

export async function takeScreenshots(
  executablePath: string,
  tours = TOURS,
  phones = PHONES,
): Promise<void> {
  const browser = await chromium.launch({ executablePath });
  try {
    for (const viewport of phones) {
      const folder = path.join('screenshots', `${viewport.width}x${viewport.height}`);
      for (const tour of tours) {
        console.log(`${folder}: ${tour.name}`);
        const page = await browser.newPage({ viewport, deviceScaleFactor: 2, locale: 'en-US' });
        await tour(await Preview.open(page, path.join(ROOT, folder)));
        await page.close();
      }
    }
  } finally {
    await browser.close();
  }
}

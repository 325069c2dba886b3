import { paths } from '@cratefold/contracts';
import type { Firestore } from 'firebase-admin/firestore';
import uniqBy from 'lodash/uniqBy';

import type { Addresses } from './addresses';
import type { Write } from './draft';
import type { Line } from './json-lines';
import { parseLine } from './parse-line';
import { toPressing, type Pressing } from './pressing';
import { releaseSchema } from './release-schema';
import { savePressings } from './save-pressings';

const PRESSINGS_PER_SAVE = 250;

export interface ImportTally {
  lines: number;
  added: { album: number; ep: number; artist: number; barcode: number };
  /** Releases of an album that was already there, or came earlier in the file. */
  morePressings: number;
  updatedDocuments: number;
  skipped: Map<string, number>;
  broken: number;
}

export interface ImportOptions extends Addresses {
  onProgress?(tally: ImportTally): void;
  onBrokenLine?(number: number, problem: string): void;
}

export async function importReleases(
  db: Firestore,
  lines: AsyncIterable<Line> | Iterable<Line>,
  options: ImportOptions = {},
): Promise<ImportTally> {
  const tally: ImportTally = {
    lines: 0,
    added: { album: 0, ep: 0, artist: 0, barcode: 0 },
    morePressings: 0,
    updatedDocuments: 0,
    skipped: new Map(),
    broken: 0,
  };
  const unsaved: Pressing[] = [];

  async function save(): Promise<void> {
    const pressings = unsaved.splice(0);
    countWrites(tally, pressings, await savePressings(db, pressings, options));
    options.onProgress?.(tally);
  }

  try {
    for await (const line of lines) {
      tally.lines += 1;
      const outcome = readPressing(line.text);
      if ('problem' in outcome) {
        tally.broken += 1;
        options.onBrokenLine?.(line.number, outcome.problem);
      } else if ('skipped' in outcome) {
        tally.skipped.set(outcome.skipped, (tally.skipped.get(outcome.skipped) ?? 0) + 1);
      } else {
        unsaved.push(outcome);
      }
      if (unsaved.length >= PRESSINGS_PER_SAVE) await save();
    }
  } finally {
    // Also when the file turns out to be cut short: what was read is kept.
    await save();
  }
  return tally;
}

function readPressing(text: string): Pressing | { skipped: string } | { problem: string } {
  const parsed = parseLine(text, releaseSchema);
  if ('problem' in parsed) return parsed;
  const pressing = toPressing(parsed.value);
  const isGarbled = JSON.stringify(pressing).includes('\uFFFD');
  return isGarbled ? { problem: 'a name is not UTF-8 text' } : pressing;
}

function countWrites(tally: ImportTally, pressings: Pressing[], writes: Write[]): void {
  const created = writes.filter((write) => write.isNew).map((write) => write.path);
  const newAlbums = uniqBy(pressings, 'albumId').filter(({ albumId }) =>
    created.includes(paths.album(albumId)),
  );

  for (const { type } of newAlbums) tally.added[type] += 1;
  tally.added.artist += created.filter((path) => path.startsWith(paths.artist(''))).length;
  tally.added.barcode += created.filter((path) => path.startsWith(paths.barcode(''))).length;
  tally.morePressings += pressings.length - newAlbums.length;
  tally.updatedDocuments += writes.length - created.length;
}

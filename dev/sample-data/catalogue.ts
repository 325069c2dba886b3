import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseTracklist } from '@cratefold/contracts';
import type { Firestore } from 'firebase-admin/firestore';

import { importReleases } from '../../apps/functions/src/catalogue/import/import-releases';
import type { Release } from '../../apps/functions/src/catalogue/import/release-schema';
import { sha256 } from '../../apps/functions/src/shared/sha256';

/** The id of a sample album, artist or track, from its name. */
export function sampleId(name: string): string {
  return `sample-${sha256(name).slice(0, 12)}`;
}

/** Imports albums.txt the way an operator imports MusicBrainz. Each first track gets a preview. */
export async function loadCatalogue(db: Firestore, previewUrl: string): Promise<void> {
  const releases = readFileSync(path.join(__dirname, 'albums.txt'), 'utf8')
    .split(/\n\s*\n/)
    .map(toRelease);
  const openers = releases.flatMap(
    (release) => release.media?.[0]?.tracks?.[0]?.recording?.id ?? [],
  );
  await importReleases(
    db,
    releases.map((release, index) => ({ number: index + 1, text: JSON.stringify(release) })),
    { bySourceId: new Map(openers.map((id) => [id, previewUrl])) },
  );
}

function toRelease(paragraph: string): Release {
  const [heading = '', tracklist = ''] = paragraph.split(/\r?\n/);
  const [title = '', artist = '', type, date, label, genres = '', barcode] = heading.split(' | ');
  const tracks = parseTracklist(tracklist.replaceAll('; ', '\n')).map((track) => ({
    title: track.title,
    length: track.durationS && track.durationS * 1000,
    recording: { id: sampleId(`${title} ${track.title}`) },
  }));
  return {
    id: sampleId(title),
    title,
    date,
    barcode,
    genres: genres.split(', ').map((name) => ({ name })),
    'artist-credit': [{ artist: { id: sampleId(artist), name: artist } }],
    'label-info': [{ label: { name: label } }],
    'release-group': { id: sampleId(title), 'primary-type': type },
    media: [{ tracks }],
  };
}

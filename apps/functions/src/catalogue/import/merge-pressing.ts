import type { Track } from '@cratefold/contracts';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';

import type { AlbumFacts } from '../new-album';
import type { Addresses } from './addresses';
import { sortableDate, type Pressing } from './pressing';

/** What the import has stored of one album. */
export interface ImportedAlbum {
  facts: AlbumFacts;
  tracklist: { pressingRank: string; tracks: Track[] };
}

/** The album with one more of its pressings known. The order of the pressings does not matter. */
export function mergePressing(
  known: ImportedAlbum | undefined,
  pressing: Pressing,
  { coverTemplate, bySourceId }: Addresses,
): ImportedAlbum {
  const best = known && known.tracklist.pressingRank < pressing.rank ? known : albumOf(pressing);
  const dates = [pressing.firstReleaseDate, known?.facts.releaseDate ?? null];
  const genreLists = [pressing.genres, known?.facts.genres ?? []];
  const knownPreviews = new Map(
    known?.tracklist.tracks.map((track) => [track.sourceId, track.previewUrl]),
  );

  return {
    facts: {
      ...best.facts,
      releaseDate: minBy(dates, sortableDate) ?? null,
      genres: sortBy(genreLists, ['length', String]).at(-1) ?? [],
      coverUrl:
        coverTemplate?.replaceAll('{id}', pressing.albumId) ?? known?.facts.coverUrl ?? null,
    },
    tracklist: {
      pressingRank: best.tracklist.pressingRank,
      tracks: best.tracklist.tracks.map((track) => ({
        ...track,
        previewUrl:
          bySourceId?.get(track.sourceId ?? '') ?? knownPreviews.get(track.sourceId) ?? null,
      })),
    },
  };
}

export function albumOf(pressing: Pressing): ImportedAlbum {
  const { title, type, artistId, artistName, label, barcode, genres } = pressing;
  return {
    facts: {
      source: 'catalogue',
      sourceId: pressing.albumId,
      title,
      type,
      artistId,
      artistIds: pressing.artists.map((artist) => artist.id),
      artistName,
      releaseDate: pressing.firstReleaseDate,
      label,
      barcode,
      genres,
      coverUrl: null,
      coverKey: null,
      addedBy: null,
    },
    tracklist: { pressingRank: pressing.rank, tracks: pressing.tracks },
  };
}

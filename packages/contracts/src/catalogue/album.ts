import type { RatingHistogram } from '../reviews/rating';

export const ALBUM_TYPES = ['album', 'ep'] as const;
export type AlbumType = (typeof ALBUM_TYPES)[number];

export const ALBUM_TYPE_NAMES: Record<AlbumType, string> = { album: 'Album', ep: 'EP' };

/** What a row or a card needs, and what the phone keeps for use offline. */
export interface AlbumSummary {
  id: string;
  title: string;
  artistName: string;
  type: AlbumType;
  /** `YYYY`, `YYYY-MM` or `YYYY-MM-DD`, as precisely as it is known. */
  releaseDate: string | null;
  /** A catalogue cover. */
  coverUrl: string | null;
  /** A member's photo of the cover, in the `MediaStore`. */
  coverKey: string | null;
  source: 'catalogue' | 'manual';
  hidden: boolean;
}

export interface Album extends AlbumSummary {
  sourceId: string | null;
  barcode: string | null;
  artistId: string;
  /** Everyone in a joint credit, starting with `artistId`. */
  artistIds: string[];
  label: string | null;
  genres: string[];
  addedBy: string | null;
  logCount: number;
  ratingHistogram: RatingHistogram;
  trendingScore: number;
}

export interface Track {
  position: number;
  title: string;
  durationS: number | null;
  previewUrl: string | null;
  sourceId: string | null;
}

export interface Artist {
  id: string;
  sourceId: string | null;
  name: string;
  pictureUrl: string | null;
  followerCount: number;
}

export const TRENDING_DAYS = 7;

export function summaryOf(album: AlbumSummary): AlbumSummary {
  const { id, title, artistName, type, releaseDate, coverUrl, coverKey, source, hidden } = album;
  return { id, title, artistName, type, releaseDate, coverUrl, coverKey, source, hidden };
}

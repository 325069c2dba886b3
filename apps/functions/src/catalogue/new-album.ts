import { emptyHistogram, type Album } from '@cratefold/contracts';
import { FieldValue } from 'firebase-admin/firestore';

type Standing = Pick<Album, 'hidden' | 'logCount' | 'ratingHistogram' | 'trendingScore'>;

/** What describes an album, apart from what members have since done with it. */
export type AlbumFacts = Omit<Album, 'id' | keyof Standing>;

export function newAlbum(facts: AlbumFacts): AlbumFacts & Standing & { createdAt: FieldValue } {
  return {
    ...facts,
    hidden: false,
    logCount: 0,
    ratingHistogram: emptyHistogram(),
    trendingScore: 0,
    createdAt: FieldValue.serverTimestamp(),
  };
}

import { paths, type Report } from '@cratefold/contracts';
import type { Firestore, Query } from 'firebase-admin/firestore';

/** A review when it has an author, and otherwise an album. */
export type Target = Pick<Report, 'albumId' | 'authorId'>;

export function targetIdOf({ authorId, albumId }: Target): string {
  return authorId ? `${authorId}_${albumId}` : albumId;
}

export function targetPathOf({ authorId, albumId }: Target): string {
  return authorId ? paths.review(authorId, albumId) : paths.album(albumId);
}

export function reportsAbout(db: Firestore, target: Target): Query {
  return db.collection(paths.reports).where('targetId', '==', targetIdOf(target));
}

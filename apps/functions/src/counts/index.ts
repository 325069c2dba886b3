import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { onDocumentWritten, type Change } from 'firebase-functions/v2/firestore';
import { onSchedule } from 'firebase-functions/v2/scheduler';

import type { Services } from '../services';
import { LONG, TRIGGER, type FunctionsByName } from '../shared/runtime';
import { recountAlbum } from './recount-album';
import {
  recountArtistFollowers,
  recountFollowedArtists,
  recountFollowers,
  recountFollowing,
  recountLikes,
  recountLogs,
  recountReviews,
} from './recounts';
import { updateTrending } from './trending';

function changed(change: Change<DocumentSnapshot> | undefined, field: string): boolean {
  return change?.before.get(field) !== change?.after.get(field);
}

function cameOrWent(change: Change<DocumentSnapshot> | undefined): boolean {
  return change?.before.exists !== change?.after.exists;
}

/** Triggers arrive at least once and in any order, so each recounts and none increments. */
export function countFunctions({ db }: Services): FunctionsByName {
  return {
    onLogWritten: onDocumentWritten(
      { ...TRIGGER, document: 'profiles/{uid}/logs/{albumId}' },
      async ({ data, params }) => {
        if (cameOrWent(data) || changed(data, 'rating')) await recountAlbum(db, params.albumId);
        if (cameOrWent(data)) await recountLogs(db, params.uid);
      },
    ),
    onReviewWritten: onDocumentWritten(
      { ...TRIGGER, document: 'profiles/{uid}/reviews/{albumId}' },
      async ({ data, params }) => {
        const isOrWasHidden = data?.before.get('hidden') || data?.after.get('hidden');
        if (isOrWasHidden) await recountAlbum(db, params.albumId);
        if (changed(data, 'hidden')) await recountReviews(db, params.uid);
      },
    ),
    onLikeWritten: onDocumentWritten(
      { ...TRIGGER, document: 'profiles/{uid}/likes/{likeId}' },
      async ({ data }) => {
        const like = data?.after.data() ?? data?.before.data();
        if (like) await recountLikes(db, { authorId: like.authorId, albumId: like.albumId });
      },
    ),
    onFollowWritten: onDocumentWritten(
      { ...TRIGGER, document: 'profiles/{uid}/following/{followeeId}' },
      async ({ params }) => {
        await recountFollowers(db, params.followeeId);
        await recountFollowing(db, params.uid);
      },
    ),
    onArtistFollowWritten: onDocumentWritten(
      { ...TRIGGER, document: 'profiles/{uid}/followedArtists/{artistId}' },
      async ({ params }) => {
        await recountArtistFollowers(db, params.artistId);
        await recountFollowedArtists(db, params.uid);
      },
    ),
    updateTrending: onSchedule({ ...LONG, schedule: '0 * * * *' }, () => updateTrending(db)),
  };
}

import {
  deleteLog,
  deleteReview,
  fileReport,
  getChart,
  getFollowList,
  rateAlbum,
  setFollowing,
  setFollowingArtist,
  setLiked,
  translateReview,
} from '@cratefold/api';
import { paths, RATINGS } from '@cratefold/contracts';
import { subDays } from 'date-fns';
import times from 'lodash/times';

import { recountAlbum } from '../../apps/functions/src/counts/recount-album';
import { updateTrending } from '../../apps/functions/src/counts/trending';
import { removeReviewTraces } from '../../apps/functions/src/reviews/remove-review-traces';
import { createAlbum, createAlbums, createReview } from '../support/builders';
import { createMember } from '../support/clients';
import { eventually } from '../support/eventually';
import { db, idsIn, read, settlesTo } from '../support/server';

let member, other, album;
beforeEach(async () => {
  [member, other, album] = await Promise.all([createMember(), createMember(), createAlbum()]);
});

describe('an album’s ratings', () => {
  it('are right after 20 people rate at once', async () => {
    const raters = await Promise.all(times(20, () => createMember()));

    await Promise.all(
      raters.map((rater, index) => rateAlbum(rater, album.id, RATINGS[index % 10])),
    );

    await settlesTo(paths.album(album.id), { logCount: 20, ratingHistogram: Array(10).fill(2) });
  });

  it('stay right when the trigger runs twice, and late', async () => {
    await rateAlbum(member, album.id, 5);
    await rateAlbum(member, album.id, 0.5);

    await Promise.all([recountAlbum(db, album.id), recountAlbum(db, album.id)]);

    expect(await read(paths.album(album.id))).toMatchObject({
      logCount: 1,
      ratingHistogram: [1, ...Array(9).fill(0)],
    });
  });

  it('leave out a log without a rating', async () => {
    await rateAlbum(member, album.id, null);

    await settlesTo(paths.album(album.id), { logCount: 1, ratingHistogram: Array(10).fill(0) });
  });
});

describe('a review', () => {
  it('follows a new rating of its log', async () => {
    const review = await createReview(member, album, { rating: 2 });

    await rateAlbum(member, album.id, 5);

    expect(await read(review.path)).toMatchObject({ rating: 5 });
  });

  it('is deleted with its log', async () => {
    const review = await createReview(member, album);
    await settlesTo(paths.profile(member.uid), { logCount: 1, reviewCount: 1 });

    await deleteLog(member, album.id);

    expect(await read(review.path)).toBeUndefined();
    await settlesTo(paths.profile(member.uid), { logCount: 0, reviewCount: 0 });
  });

  it('counts a repeated like once, and an unlike', async () => {
    const review = await createReview(member, album);

    await setLiked(other, review, true);
    await setLiked(other, review, true);
    await settlesTo(review.path, { likeCount: 1 });
    await setLiked(other, review, false);

    await settlesTo(review.path, { likeCount: 0 });
  });

  it('takes its likes, translations and reports with it', async () => {
    const review = await createReview(member, album);
    await setLiked(other, review, true);
    await translateReview(other, { ...review, language: 'pt' });
    await fileReport(other, { ...review, reason: 'Spam' });

    await deleteReview(member, album.id);

    const places = [
      `${paths.profile(other.uid)}/likes`,
      `${review.path}/translations`,
      paths.reports,
    ];
    await eventually(async () =>
      expect(await Promise.all(places.map((path) => idsIn(path)))).toEqual([[], [], []]),
    );
  });

  it('keeps its likes when the clean-up of an earlier one runs late', async () => {
    const review = await createReview(member, album);
    await setLiked(other, review, true);

    await removeReviewTraces(db, review);

    expect(await read(paths.like(other.uid, member.uid, album.id))).toBeDefined();
  });
});

describe('a follow', () => {
  it('is counted and listed on both sides', async () => {
    await setFollowing(member, other.uid, true);

    await settlesTo(paths.profile(member.uid), { followingCount: 1 });
    await settlesTo(paths.profile(other.uid), { followerCount: 1 });
    expect((await getFollowList(member, other.uid, 'followers')).items).toEqual([member.uid]);
    expect((await getFollowList(other, member.uid, 'following')).items).toEqual([other.uid]);
  });

  it('of an artist is counted and listed', async () => {
    await setFollowingArtist(member, album.artist.id, true);

    await settlesTo(paths.artist(album.artist.id), { followerCount: 1 });
    expect((await getFollowList(other, member.uid, 'artists')).items).toEqual([album.artist.id]);
  });
});

describe('trending', () => {
  const age = (who, days) =>
    db.doc(paths.log(who.uid, album.id)).update({ createdAt: subDays(new Date(), days) });

  it('counts the logs of the last 7 days alone', async () => {
    await Promise.all([rateAlbum(member, album.id, 4), rateAlbum(other, album.id, 4)]);
    await Promise.all([age(member, 6), age(other, 8)]);

    await updateTrending(db);

    expect(await read(paths.album(album.id))).toMatchObject({ trendingScore: 1 });
  });

  it('drops an album whose logs have grown old', async () => {
    const trendingIds = async () => (await getChart(member, 'trending')).items.map(({ id }) => id);
    await rateAlbum(member, album.id, 4);
    await updateTrending(db);
    expect(await trendingIds()).toContain(album.id);

    await age(member, 8);
    await updateTrending(db);

    expect(await trendingIds()).not.toContain(album.id);
  });
});

it('pages through a chart of ties without a repeat or a gap', async () => {
  const added = await createAlbums(times(25, () => ({})));

  const first = await getChart(member, 'newlyAdded');
  const second = await getChart(member, 'newlyAdded', first.next);

  const shown = [...first.items, ...second.items].slice(0, 25);
  expect(shown.map(({ id }) => id).sort()).toEqual(added.map(({ id }) => id).sort());
});

import { deleteAccount, rateAlbum, setFollowing, setLiked } from '@cratefold/api';
import { paths, QUEUE, RATINGS } from '@cratefold/contracts';
import times from 'lodash/times';

import { createAlbums, createReview, editElsewhere, queueAlbums } from '../support/builders';
import { createMember } from '../support/clients';
import { eventually } from '../support/eventually';
import { db, idsIn, read } from '../support/server';
import { tracesOf } from '../support/walk';

const all = async (group) =>
  (await db.collectionGroup(group).get()).docs.map((one) => ({ id: one.id, ...one.data() }));

async function expectCountsToEqualARecount() {
  const [albums, profiles, logs, reviews, likes, follows] = await Promise.all(
    ['albums', 'profiles', 'logs', 'reviews', 'likes', 'following'].map(all),
  );
  const count = (documents, fields) =>
    documents.filter((one) => Object.entries(fields).every(([name, value]) => one[name] === value))
      .length;

  expect(albums).toMatchObject(
    albums.map(({ id: albumId }) => ({
      logCount: count(logs, { albumId }),
      ratingHistogram: RATINGS.map((rating) => count(logs, { albumId, rating })),
    })),
  );
  expect(reviews).toMatchObject(
    reviews.map(({ userId, albumId }) => ({
      likeCount: count(likes, { authorId: userId, albumId }),
    })),
  );
  expect(profiles).toMatchObject(
    profiles.map(({ id }) => ({
      logCount: count(logs, { userId: id }),
      reviewCount: count(reviews, { userId: id }),
      followerCount: count(follows, { followeeId: id }),
      followingCount: count(follows, { followerId: id }),
    })),
  );
}

it('keeps every count right while 50 members act at once and one deletes their account', async () => {
  const albums = await createAlbums(['One', 'Two', 'Three']);
  const members = await Promise.all(times(50, () => createMember()));
  const [leaver, star, ...fans] = members;
  const [leaversReview, starsReview] = await Promise.all([
    createReview(leaver, albums[0]),
    createReview(star, albums[0]),
  ]);
  await Promise.all(members.map((member) => queueAlbums(member, albums)));

  const act = (member, index) => [
    rateAlbum(member, albums[index % 3].id, RATINGS[index % 10]),
    setLiked(member, starsReview, true),
    setFollowing(member, star.uid, true),
    editElsewhere(member, QUEUE, {
      type: 'move',
      entryId: albums[2].id,
      place: { afterId: null, index: 0 },
    }),
  ];
  // Whatever touches the leaver is refused once their profile has gone. Everything else must succeed.
  await Promise.all([
    Promise.allSettled([
      ...act(leaver, 1),
      ...fans.flatMap((fan) => [
        setLiked(fan, leaversReview, true),
        setFollowing(fan, leaver.uid, true),
      ]),
    ]),
    eventually(async () =>
      expect(await read(paths.like(fans[5].uid, leaver.uid, albums[0].id))).toBeDefined(),
    ).then(() => deleteAccount(leaver, leaver.handle)),
    ...fans.flatMap(act),
  ]);

  await eventually(expectCountsToEqualARecount, 120_000);
  expect(await read(starsReview.path)).toMatchObject({ likeCount: fans.length });
  for (const fan of fans) {
    expect((await idsIn(paths.queue(fan.uid), 'position'))[0]).toBe(albums[2].id);
  }
  expect(await tracesOf([leaver.uid, leaver.handle, leaver.email])).toEqual([]);
}, 300_000);

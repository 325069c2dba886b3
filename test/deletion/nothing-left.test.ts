import { readFileSync } from 'node:fs';

import { deleteAccount, valueRecords } from '@cratefold/api';
import { emptyHistogram, paths } from '@cratefold/contracts';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import omitBy from 'lodash/omitBy';

import { updateTrending } from '../../apps/functions/src/counts/trending';
import { createSales } from '../support/builders';
import { db, idsIn, read, settlesTo } from '../support/server';
import { tracesOf, walkDatabase } from '../support/walk';
import { createEntangledMember } from './entangled-member';

/** Paths in the rules that never say anything about a person. */
const IMPERSONAL = ['tracklists/*', 'artists/*', 'exchangeRates/*', 'barcodes/*'];

/** It exists only while a deletion runs. interrupted.test.ts shows that it goes. */
const DELETION_RECORD = 'deletions/*';

/** Each `match` of firestore.rules as a whole path, with `*` for an id. Nesting shows in the indent. */
function pathsInRules() {
  const enclosing = [];
  const matches = readFileSync('firestore.rules', 'utf8').matchAll(
    /^( +)match \/(?!databases)(\S+)/gm,
  );
  return [...matches].map(([, indent, path]) => {
    enclosing.splice((indent.length - 4) / 2, Infinity, path);
    return enclosing
      .join('/')
      .replace('{owner=**}', 'profiles/*')
      .replace(/\{\w+\}/g, '*');
  });
}

let world, marks, tracesBefore, everythingBefore;

beforeAll(async () => {
  world = await createEntangledMember();
  const { leaver, secret, own, album } = world;
  marks = [leaver.uid, leaver.handle, leaver.email, secret, ...own.photoKeys];
  await createSales(album, ['30']);
  await updateTrending(db);
  await settlesTo(paths.album(album.id), { logCount: 2, trendingScore: 2 });
  [tracesBefore, everythingBefore] = [await tracesOf(marks), await walkDatabase()];

  await deleteAccount(leaver, leaver.handle);
});

it('is tested with data under every path in firestore.rules', () => {
  const isCovered = (pattern) =>
    tracesBefore.some((path) => new RegExp(`^${pattern.replaceAll('*', '[^/]+')}$`).test(path));

  expect(
    pathsInRules()
      .filter((pattern) => !isCovered(pattern))
      .sort(),
  ).toEqual([...IMPERSONAL, DELETION_RECORD].sort());
});

it('leaves no path or value that holds their uid, handle, address, text or photos', async () => {
  expect(await tracesOf(marks)).toEqual([]);
});

it('changes nothing else but counts', async () => {
  const counts = [
    'logCount',
    'ratingHistogram',
    'trendingScore',
    'likeCount',
    'reviewCount',
    'followerCount',
    'followingCount',
    'followedArtistCount',
  ];
  const others = (documents) =>
    mapValues(
      omitBy(documents, (_, path) => tracesBefore.includes(path)),
      (data) => omit(data, counts),
    );

  expect(others(await walkDatabase())).toEqual(others(everythingBefore));
});

it('leaves every count as if they had never joined', async () => {
  const { album, friend, fan, friends } = world;

  await settlesTo(paths.album(album.id), {
    logCount: 1,
    trendingScore: 1,
    ratingHistogram: emptyHistogram().with(9, 1),
  });
  await settlesTo(paths.artist(album.artist.id), { followerCount: 1 });
  await settlesTo(friends.review.path, { likeCount: 0 });
  await settlesTo(paths.profile(friend.uid), { followerCount: 0, followingCount: 0 });
  await settlesTo(paths.profile(fan.uid), { followingCount: 0 });
});

it('takes their sale out of the estimate', async () => {
  const records = [{ albumId: world.album.id, condition: 'NM' }];

  expect(await valueRecords(world.friend, { currency: 'USD', records })).toEqual([null]);
});

it('keeps the album that they added, and its search entry', async () => {
  const id = world.own.addedAlbumId;

  expect(await read(paths.album(id))).toMatchObject({
    addedBy: null,
    coverKey: null,
    hidden: false,
  });
  expect(await read(`searchIndex/album_${id}`)).toBeDefined();
});

it('keeps the copy that someone saved of their collection', async () => {
  expect(await idsIn(world.savedCopy.itemsPath, 'position')).toEqual([
    world.album.id,
    world.own.addedAlbumId,
  ]);
});

import { randomUUID } from 'node:crypto';

import * as api from '@cratefold/api';
import { ALL_REVIEWS, today } from '@cratefold/contracts';

import { putPhoto } from '../../apps/functions/src/media/photos';
import {
  addByHand,
  aPicture,
  createAlbum,
  createCollection,
  createReview,
  queueAlbums,
  shelveAlbum,
} from '../support/builders';
import { createMember, unique } from '../support/clients';
import '../support/inbox';
import { db } from '../support/server';

/**
 * A member with every kind of data, tied in every way to two others. A feature that stores anything
 * about a person adds it here. All the member's own text holds `secret`.
 */
export async function createEntangledMember() {
  const [leaver, friend, fan, album] = await Promise.all([
    createMember(),
    createMember(),
    createMember(),
    createAlbum(),
  ]);
  const secret = unique('secret');

  const [own, friends] = await Promise.all([
    fillAccount(leaver, album, secret),
    fillAccount(friend, album, unique('friendly')),
  ]);
  await Promise.all([
    engage(leaver, friend, friends.review),
    engage(friend, leaver, own.review),
    engage(fan, leaver, own.review),
  ]);
  const savedCopy = await createCollection(fan, { albums: [album, { id: own.addedAlbumId }] });

  return { leaver, friend, fan, album, secret, own, friends, savedCopy };
}

async function fillAccount(member, album, words) {
  const [avatarKey, coverKey] = [await upload(member), await upload(member)];
  const sale = { condition: 'NM', price: '30.00', currency: 'USD', soldOn: today() };
  const [review, added] = await Promise.all([
    createReview(member, album, { body: `Review ${words}`, rating: 5 }),
    addByHand(member, { coverKey, tracklist: 'Only track' }),
    api.updateProfile(member, {
      displayName: words,
      bio: words,
      avatarKey,
      favouriteAlbumIds: [album.id],
    }),
    api.syncPreferences(member, { currency: 'JPY', reviewFilter: ALL_REVIEWS }),
    api.setFollowingArtist(member, album.artist.id, true),
    api.reportSale(member, { id: `${album.id}_1`, albumId: album.id }, sale),
    api.sendSignInLink(member, member.email),
  ]);
  await createCollection(member, {
    name: words,
    isPublic: true,
    albums: [{ ...album, note: words }],
  });
  await queueAlbums(member, [album]);
  await shelveAlbum(member, album, { pressingNotes: words });
  return { review, words, addedAlbumId: added.albumId, photoKeys: [avatarKey, coverKey] };
}

async function engage(member, other, review) {
  await Promise.all([
    api.setFollowing(member, other.uid, true),
    api.setLiked(member, review, true),
  ]);
  await api.translateReview(member, { ...review, language: 'pt' });
  await api.fileReport(member, { ...review, reason: `Reported by ${member.handle}` });
}

async function upload(member) {
  const key = randomUUID();
  await putPhoto(db, member.uid, key, await aPicture().png().toBuffer());
  return key;
}

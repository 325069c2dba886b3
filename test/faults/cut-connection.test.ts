import * as api from '@cratefold/api';
import { headPath, NEW_COLLECTION, paths, QUEUE, SHELF, today } from '@cratefold/contracts';

import { Device } from '../offline/device';
import { A_COPY, addByHand, adding, createAlbum, createReview } from '../support/builders';
import { createMember, signInAgain } from '../support/clients';
import { openConnection } from '../support/connection';
import { eventually } from '../support/eventually';
import { db, read } from '../support/server';

// The line is cut at the worst moment: the server has the edit, and its reply is on the way.

describe('an edit that works offline', () => {
  const albums = (...ids) => adding(ids.map((id) => ({ id })));

  it.each([
    ['creating', 'other', { type: 'create', details: { ...NEW_COLLECTION, name: 'Other' } }],
    ['renaming', 'crate', { type: 'describe', fields: { name: 'Renamed' } }],
    ['adding', 'crate', albums('d')],
    ['noting', 'crate', { type: 'change', entryId: 'a', fields: { note: 'Good' } }],
    ['moving', 'crate', { type: 'move', entryId: 'a', place: { afterId: 'b', index: 1 } }],
    ['sorting', 'crate', { type: 'sort', order: ['c', 'b', 'a'] }],
    ['removing', 'crate', { type: 'remove', entryId: 'b' }],
    ['deleting', 'crate', { type: 'delete' }],
    ['queueing', QUEUE, albums('a')],
    ['shelving', SHELF, { type: 'add', entries: [{ id: 'copy', albumId: 'a', fields: A_COPY }] }],
  ])('is applied exactly once, unprompted: %s', async (_, listId, action) => {
    const member = await createMember();
    const phone = await Device.of(member);
    await phone.edit('crate', { type: 'create', details: { ...NEW_COLLECTION, name: 'Crate' } });
    await phone.edit('crate', albums('a', 'b', 'c'));
    await phone.sync();
    const revision = async () => (await read(headPath(member.uid, listId)))?.revision;
    const before = await revision();

    phone.connection.delayReplies(300);
    await phone.edit(listId, action);
    const shown = phone.idsIn(listId);
    await eventually(async () => expect(await revision()).not.toBe(before));
    const applied = await revision();
    expect(phone.state.pending).toHaveLength(1);
    phone.connection.cut();
    phone.connection.restore();
    await phone.untilSent();

    expect([await revision(), phone.idsIn(listId), phone.problems]).toEqual([applied, shown, []]);
  });
});

describe('an edit that needs the server', () => {
  const sale = { condition: 'NM', price: '9.00', currency: 'USD', soldOn: today() };
  const under = (name) => (me) => db.doc(paths.profile(me.uid)).collection(name);

  it.each([
    ['rating', (me, { album }) => api.rateAlbum(me, album.id, 4), under('logs')],
    ['reviewing', (me, { album }) => createReview(me, album), under('reviews')],
    ['liking', (me, { review }) => api.setLiked(me, review, true), under('likes')],
    [
      'following',
      (me, { review }) => api.setFollowing(me, review.authorId, true),
      under('following'),
    ],
    [
      'reporting a sale',
      (me, { album }) => api.reportSale(me, { id: `${album.id}_1`, albumId: album.id }, sale),
      under('saleReports'),
    ],
    [
      'editing the profile',
      (me) => api.updateProfile(me, { bio: me.uid }),
      (me) => db.collection(paths.profiles).where('bio', '==', me.uid),
    ],
    [
      'adding an album',
      (me) => addByHand(me, { requestId: me.uid }),
      (me) => db.collection(paths.albums).where('addedBy', '==', me.uid),
    ],
  ])('ends, and is not doubled by trying again: %s', async (_, perform, results) => {
    const [member, author, album] = await Promise.all([
      createMember(),
      createMember(),
      createAlbum(),
    ]);
    const world = { album, review: await createReview(author, album) };
    const connection = await openConnection();
    const me = await signInAgain(member, connection.ports);
    const count = async () => (await results(me).get()).size;

    connection.delayReplies(300);
    const firstTry = Promise.allSettled([perform(me, world)]);
    await eventually(async () => expect(await count()).toBe(1));
    connection.cut();
    connection.restore();
    await firstTry;
    await eventually(() => perform(me, world));

    expect(await count()).toBe(1);
  });
});

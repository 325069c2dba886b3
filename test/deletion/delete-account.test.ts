import {
  claimHandle,
  deleteAccount,
  exportAccount,
  isAccountGone,
  rateAlbum,
  signIn,
} from '@cratefold/api';
import { paths } from '@cratefold/contracts';
import times from 'lodash/times';

import { afterProfileEdit } from '../../apps/functions/src/accounts/after-profile-edit';
import {
  recountFollowers,
  recountLikes,
  recountLogs,
} from '../../apps/functions/src/counts/recounts';
import { openDeletion } from '../../apps/functions/src/deletion/open-deletion';
import { fileReport } from '../../apps/functions/src/moderation/file-report';
import { createAlbum, createReview } from '../support/builders';
import { callRaw, createMember, createUser, createVisitor } from '../support/clients';
import { npmRun } from '../support/commands';
import { db, idsIn, read } from '../support/server';
import { tracesOf } from '../support/walk';

let member;
beforeEach(async () => {
  member = await createMember();
});

const isGone = (who = member) => isAccountGone(createVisitor(), who.uid);

it('changes nothing for a wrong handle', async () => {
  const before = await tracesOf([member.uid]);

  await expect(deleteAccount(member, 'someone_else')).rejects.toThrow('not your handle');

  expect(await tracesOf([member.uid])).toEqual(before);
});

it('ignores case, spaces and a leading @', async () => {
  await deleteAccount(member, ` @${member.handle.toUpperCase()} `);

  expect(await isGone()).toBe(true);
});

it('acts only on the caller', async () => {
  const other = await createMember();

  await callRaw(member, 'deleteAccount', { handle: member.handle, uid: other.uid });

  expect(await isGone(other)).toBe(false);
});

it('succeeds for two calls at once', async () => {
  const replies = await Promise.all(times(2, () => deleteAccount(member, member.handle)));

  expect(replies).toEqual([{ deleted: true }, { deleted: true }]);
  expect(await tracesOf([member.uid])).toEqual([]);
});

it('lets someone who never chose a handle delete their sign-in', async () => {
  const user = await createUser();

  await callRaw(user, 'deleteAccount');

  expect(await isGone(user)).toBe(true);
});

it('works through more than one page', async () => {
  const batch = db.batch();
  times(1100, (index) =>
    batch.set(db.doc(`${paths.reports}/${index}`), { reporterId: member.uid }),
  );
  await batch.commit();

  await deleteAccount(member, member.handle);

  expect(await idsIn(paths.reports)).toEqual([]);
});

it('does not let a handle be claimed while a deletion is open', async () => {
  await openDeletion(db, member.uid);

  await expect(claimHandle(member, { handle: 'back_again', language: 'en' })).rejects.toThrow(
    'has been deleted',
  );
});

describe('afterwards', () => {
  let album, review, profile;
  beforeEach(async () => {
    album = await createAlbum();
    review = await createReview(member, album);
    profile = { ...(await read(paths.profile(member.uid))), id: member.uid };
    await deleteAccount(member, member.handle);
  });

  it('sign-in fails', async () => {
    await expect(signIn(createVisitor(), member)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  it('the address can sign up anew, with an empty account', async () => {
    const again = await createUser(member.email);
    await claimHandle(again, { handle: member.handle, language: 'en' });

    expect(await exportAccount(again)).toMatchObject({ logs: [], reviews: [] });
  });

  it('another call leaves the handle with whoever has taken it since', async () => {
    const successor = await createMember(member.handle);

    await deleteAccount(member, member.handle);

    expect(await read(paths.handle(member.handle))).toEqual({ uid: successor.uid });
  });

  it('the old token cannot write', async () => {
    await expect(rateAlbum(member, album.id, 5)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  it('the old token cannot call a Function', async () => {
    await expect(exportAccount(member)).rejects.toThrow('no profile');
  });

  it('the old token cannot claim a handle', async () => {
    await expect(claimHandle(member, { handle: member.handle, language: 'en' })).rejects.toThrow(
      'has been deleted',
    );
  });

  it('a call that was already under way writes nothing', async () => {
    await expect(
      fileReport(db, member.uid, { albumId: album.id, authorId: null, reason: 'Late' }),
    ).rejects.toThrow('no profile');
  });

  it('triggers that run late re-create nothing', async () => {
    await Promise.all([
      recountLogs(db, member.uid),
      recountFollowers(db, member.uid),
      recountLikes(db, review),
      afterProfileEdit(db, profile, { ...profile, displayName: 'Renamed' }),
    ]);

    expect(await tracesOf([member.uid])).toEqual([]);
  });
});

describe('npm run account:delete', () => {
  it('removes the account once the operator says yes', async () => {
    await npmRun('account:delete', [member.email.toUpperCase()], { input: 'yes\n' });

    expect(await tracesOf([member.uid])).toEqual([]);
  });

  it('does nothing without a yes', async () => {
    const { exitCode } = await npmRun('account:delete', [member.email]);

    expect([exitCode, await isGone()]).toEqual([1, false]);
  });
});

import { deleteAccount, isAccountGone, signOut } from '@cratefold/api';
import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { createAlbum, createCollection, createReview } from '@test/builders';
import { createMember, createUser } from '@test/clients';
import { eventually } from '@test/eventually';
import { askToDeleteAccount, expectToSee, launch, storedOnPhone, tap, type } from '@test/phone';
import { db } from '@test/server';

const FAREWELL = 'Your account is deleted';

let member, phone;
beforeEach(async () => {
  member = await createMember();
  await createCollection(member, { name: 'Best' });
  phone = await launch(member);
  await eventually(async () => expect(await storedOnPhone()).toContain('Best'));
});

const deleteButton = () => screen.getByRole('button', { name: 'Delete everything' });

function expectWiped() {
  return eventually(async () => {
    expect(await storedOnPhone()).toBe('');
    expect(phone.files.removeAll).toHaveBeenCalled();
    expect(Image.clearDiskCache).toHaveBeenCalled();
  });
}

it('says what will go, with the member’s own counts', async () => {
  await createReview(member, await createAlbum());

  await askToDeleteAccount({ handle: '' });

  await expectToSee('1 log and 1 review');
  await expectToSee('1 collection');
});

it('offers the export first', async () => {
  await askToDeleteAccount({ handle: '' });

  await tap('Export my data first');

  await eventually(() =>
    expect(JSON.parse(phone.files.shareJson.mock.lastCall[1])).toMatchObject({
      collections: [{ name: 'Best' }],
    }),
  );
});

it('wakes the button only when the handle is typed', async () => {
  await askToDeleteAccount({ handle: member.handle.slice(0, -1) });
  expect(deleteButton()).toBeDisabled();

  await type('Type your handle to confirm', ` @${member.handle.toUpperCase()}`);

  expect(deleteButton()).toBeEnabled();
});

it('turns the button off while offline, and says why', async () => {
  await askToDeleteAccount(member);

  phone.loseSignal();

  await expectToSee(/Deleting needs a connection/);
  expect(deleteButton()).toBeDisabled();
});

it('says farewell and wipes the phone', async () => {
  await askToDeleteAccount(member);

  await tap('Delete everything');

  await expectToSee(FAREWELL);
  await expectWiped();
});

it('says so when it fails, and keeps the session', async () => {
  await askToDeleteAccount(member);
  phone.connection.cut(['functions']);

  await tap('Delete everything');

  await expectToSee(/The deletion did not finish/);
  expect(phone.client.auth.currentUser.uid).toBe(member.uid);
});

it('ends signed out and wiped when the reply is lost after success', async () => {
  await askToDeleteAccount(member);
  phone.connection.cut(['firestore']);
  const send = fetch;
  const lossy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, request) => {
    const reply = await send(url, request);
    if (String(url).endsWith('/deleteAccount')) throw new TypeError('Network request failed');
    return reply;
  });

  await tap('Delete everything');

  await expectToSee(FAREWELL).finally(() => lossy.mockRestore());
  await expectWiped();
  expect(phone.client.auth.currentUser).toBeNull();
});

it('offers "Finish deleting" when it starts with a deletion open', async () => {
  await db
    .batch()
    .set(db.doc(`deletions/${member.uid}`), {})
    .delete(db.doc(`profiles/${member.uid}`))
    .commit();
  phone.restart();

  await tap('Finish deleting');

  await expectToSee(FAREWELL);
});

it('lets someone without a handle delete their sign-in', async () => {
  const user = await createUser();
  await launch(user);

  await tap('Delete my account', 'Delete for good');

  await expectToSee(FAREWELL);
  expect(await isAccountGone(member, user.uid)).toBe(true);
});

describe('a second phone with a waiting edit', () => {
  beforeEach(async () => {
    phone.loseSignal();
    await tap('Library', 'New collection');
    await type('Name', 'Too late');
    await tap('Create');
    await expectToSee('1 change waiting');
    await deleteAccount(member, member.handle);
  });

  it('sends nothing and wipes', async () => {
    const opened = jest.spyOn(XMLHttpRequest.prototype, 'send');

    phone.regainSignal();

    await expectWiped();
    expect(opened.mock.calls.join()).not.toContain('/collections/');
    opened.mockRestore();
  });

  it('wipes although Firebase has signed it out first', async () => {
    await signOut(phone.client);
    await expectToSee('Create an account');
    expect(await storedOnPhone()).toContain('Too late');

    phone.regainSignal();

    await expectWiped();
  });
});

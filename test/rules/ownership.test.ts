import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import omit from 'lodash/omit';

import { PRIVATE, SHARED_WITH_MEMBERS } from './documents';
import { endedSession, moderator, owner, seed, signedOut, stranger, withoutProfile } from './world';

const OTHERS = [stranger, moderator, withoutProfile, signedOut, endedSession];

describe.each([...SHARED_WITH_MEMBERS, ...PRIVATE])(
  'writing $path',
  ({ path, data, needs = {} }) => {
    beforeEach(() => seed(needs));

    it('is allowed for the owner', async () => {
      await assertSucceeds(owner.set(path, data));
    });

    it('is refused for everyone else', async () => {
      for (const other of OTHERS) await assertFails(other.set(path, data));
    });

    it('cannot be undone by anyone else', async () => {
      await seed({ [path]: data });
      for (const other of OTHERS) await assertFails(other.delete(path));
    });

    it('is refused once the owner has no profile', async () => {
      await seed({ 'profiles/owner': null });
      await assertFails(owner.set(path, data));
    });

    it('is refused with an unknown field', async () => {
      await assertFails(owner.set(path, { ...data, isPro: true }));
    });

    it('is refused with any field missing', async () => {
      for (const field of Object.keys(data)) await assertFails(owner.set(path, omit(data, field)));
    });

    it('is refused with any field of the wrong type', async () => {
      for (const field of Object.keys(data)) {
        await assertFails(owner.set(path, { ...data, [field]: { wrong: 'type' } }));
      }
    });
  },
);

describe.each(SHARED_WITH_MEMBERS)('reading $path', ({ path, data }) => {
  beforeEach(() => seed({ [path]: data }));

  it('is allowed for any member', async () => {
    await assertSucceeds(stranger.get(path));
  });

  it('is refused for those who are not members', async () => {
    for (const other of [withoutProfile, signedOut, endedSession]) {
      await assertFails(other.get(path));
    }
  });
});

describe.each(PRIVATE)('reading $path', ({ path, data, needs = {} }) => {
  beforeEach(() => seed({ ...needs, [path]: data }));

  it('is allowed for the owner', async () => {
    await assertSucceeds(owner.get(path));
  });

  it('is refused for everyone else', async () => {
    for (const other of OTHERS) await assertFails(other.get(path));
  });
});

it('refuses a path that the rules do not name', async () => {
  await assertFails(owner.set('profiles/owner/purchases/pro', { isActive: true }));
});

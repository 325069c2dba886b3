import omit from 'lodash/omit';

import { createFunctions } from '../../apps/functions/src/create-functions';
import { callRaw, createModerator, createUser, createVisitor } from '../support/clients';
import { services } from '../support/server';

/** For each callable: who may call it, the fields that it needs, and those that it can do without. */
const CALLABLES = [
  { name: 'accountStatus', for: 'anyone', needs: { uid: 'someone' } },
  { name: 'sendSignInLink', for: 'anyone', needs: { email: 'someone@example.com' } },
  { name: 'redeemSignInCode', for: 'anyone', needs: { code: 'code' } },
  { name: 'claimHandle', for: 'users', needs: { handle: 'handle' }, takes: { language: 'en' } },
  { name: 'deleteAccount', for: 'users', needs: { handle: 'not_theirs' } },
  { name: 'exportAccount', for: 'members', needs: {} },
  { name: 'search', for: 'members', needs: { query: 'blue', kind: 'album' } },
  { name: 'lookUpBarcode', for: 'members', needs: { barcode: '720642442517' } },
  {
    name: 'translateReview',
    for: 'members',
    needs: { authorId: 'a', albumId: 'b', language: 'pt' },
  },
  {
    name: 'fileReport',
    for: 'members',
    needs: { albumId: 'a', reason: 'Spam' },
    takes: { authorId: 'b' },
  },
  { name: 'resolveReport', for: 'members', needs: { reportId: 'a', state: 'hidden' } },
  { name: 'valueRecords', for: 'members', needs: { currency: 'EUR', records: [] } },
  {
    name: 'addAlbum',
    for: 'members',
    needs: { title: 'Demo', artist: 'Band', type: 'ep' },
    takes: {
      year: '',
      barcode: '',
      tracklist: '',
      coverKey: null,
      requestId: null,
      allowNamesake: false,
    },
  },
];

const CLEAR_REFUSAL = {
  code: 'functions/invalid-argument',
  message: expect.stringMatching(/^.{10,120}$/),
};

let moderator;
beforeAll(async () => {
  moderator = await createModerator();
});

it('has a row in this file for every callable', () => {
  const deployed = Object.entries(createFunctions(services)).filter(
    ([, handler]) => handler.__endpoint.callableTrigger,
  );

  expect(CALLABLES.map(({ name }) => name).sort()).toEqual(deployed.map(([name]) => name).sort());
});

it.each(CALLABLES.filter((callable) => callable.for !== 'anyone'))(
  '$name refuses someone signed out',
  async ({ name, needs }) => {
    await expect(callRaw(createVisitor(), name, needs)).rejects.toMatchObject({
      code: 'functions/unauthenticated',
    });
  },
);

it.each(CALLABLES.filter((callable) => callable.for === 'members'))(
  '$name refuses someone without a profile',
  async ({ name, needs }) => {
    await expect(callRaw(await createUser(), name, needs)).rejects.toMatchObject({
      code: 'functions/permission-denied',
    });
  },
);

it.each(CALLABLES)(
  '$name clearly refuses every malformed request',
  async ({ name, needs, takes }) => {
    const fields = Object.keys({ ...needs, ...takes });
    const withEach = (some, value) => some.map((field) => ({ ...needs, [field]: value }));
    const requests = [
      'not an object',
      ...Object.keys(needs).map((field) => omit(needs, field)),
      ...withEach(Object.keys(needs), null),
      ...withEach(fields, 720642442517),
      ...withEach(fields, { nested: true }),
      ...withEach(fields, [[]]),
      ...withEach(fields, 'x'.repeat(100_000)),
      ...withEach(
        fields.filter((field) => /(id|key|handle)$/i.test(field)),
        'a/b/c',
      ),
    ];

    for (const request of requests) {
      await expect(callRaw(moderator, name, request)).rejects.toMatchObject(CLEAR_REFUSAL);
    }
  },
);

it('valueRecords refuses a path as a record’s album', async () => {
  const request = { currency: 'EUR', records: [{ albumId: 'a/b/c', condition: 'NM' }] };

  await expect(callRaw(moderator, 'valueRecords', request)).rejects.toMatchObject(CLEAR_REFUSAL);
});

import { pullList, sendEdit } from '@cratefold/api';
import { QuerySnapshot } from 'firebase/firestore';

import { adding, createCollection, editElsewhere } from '../support/builders';
import { createMember } from '../support/clients';

// The queries are real. A test can make an answer lose its documents on arrival.
const answers = () => jest.spyOn(QuerySnapshot.prototype, 'docs', 'get');
afterEach(() => jest.restoreAllMocks());

let member, crate;
beforeEach(async () => {
  member = await createMember();
  crate = await createCollection(member, { albums: [{ id: 'a' }, { id: 'b' }] });
});

it('asks again when an answer lacks an album, even if a removal makes the size look right', async () => {
  const copy = await pullList(member, crate.id);
  await editElsewhere(member, crate.id, { type: 'remove', entryId: 'a' });
  await editElsewhere(member, crate.id, adding([{ id: 'c' }]));
  answers().mockReturnValueOnce([]);

  const { entries } = await pullList(member, crate.id, copy);

  expect(entries.map(({ id }) => id)).toEqual(['b', 'c']);
});

it('fails like a lost connection when the answers stay short', async () => {
  answers().mockReturnValue([]);

  await expect(pullList(member, crate.id)).rejects.toMatchObject({ code: 'unavailable' });
});

it('stops trying to send an edit when its pulls never catch up with the server', async () => {
  const copy = await pullList(member, crate.id);
  const edit = { type: 'remove', entryId: 'a', listId: crate.id, at: Date.now() };

  const sending = sendEdit(member, 'phone', edit, { ...copy, revision: 99 });

  await expect(sending).rejects.toMatchObject({ code: 'unavailable' });
});

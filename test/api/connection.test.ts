import { getAlbums, rateAlbum, setConnected } from '@cratefold/api';

import { createMember, signInAgain } from '../support/clients';
import { openConnection } from '../support/connection';

it('opens no second stream when told that a working connection is back', async () => {
  const member = await createMember();
  await getAlbums(member, ['one']);
  const requests = jest.spyOn(globalThis, 'fetch');

  await setConnected(member, true);
  await getAlbums(member, ['two']);

  const newStreams = requests.mock.calls.filter(([request]) =>
    /Listen\/channel(?!.*SID=)/.test(request.url),
  );
  expect(newStreams).toEqual([]);
});

it('fails a read offline, and does not answer "nothing"', async () => {
  const member = await createMember();

  await setConnected(member, false);

  await expect(getAlbums(member, ['one'])).rejects.toMatchObject({ code: 'unavailable' });
});

it('gives up on a write when the connection has died without closing', async () => {
  const connection = await openConnection();
  const member = await signInAgain(await createMember(), connection.ports);

  connection.delayReplies(600_000);

  await expect(rateAlbum(member, 'one', 4)).rejects.toMatchObject({ code: 'unavailable' });
  connection.cut();
});

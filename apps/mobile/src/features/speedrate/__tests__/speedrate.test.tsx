import { setTimeout } from 'node:timers/promises';

import { paths } from '@cratefold/contracts';
import times from 'lodash/times';
import { createAlbums, queueAlbums } from '@test/builders';
import { createMember } from '@test/clients';
import { expectToSee, launch, tap } from '@test/phone';
import { db, idsIn, settlesTo } from '@test/server';

let member;
beforeEach(async () => {
  member = await createMember();
});

it('refills past a page of popular albums that are already rated', async () => {
  const [unrated, ...rated] = await createAlbums(
    times(22, (index) => ({ id: `album${10 + index}` })),
  );
  await Promise.all(
    rated.map(({ id }) => db.doc(paths.log(member.uid, id)).set({ albumId: id, rating: 3 })),
  );
  await launch(member);

  await tap('Speedrate');

  await expectToSee(unrated.title);
});

describe('from the queue', () => {
  let first, phone;
  beforeEach(async () => {
    const albums = await createAlbums(['First', 'Second']);
    [first] = albums;
    await queueAlbums(member, albums);
    phone = await launch(member);
    await tap('Library', 'Queue', 'Speedrate');
    await expectToSee('Skip');
  });

  it('never rates the next card on a double tap', async () => {
    // The clock stands still, so the second tap is "at once" however slow this machine is.
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    await tap('5 stars');
    await expectToSee('Second');

    await tap('5 stars');
    clock.mockRestore();

    await setTimeout(500);
    await expectToSee('Speedrate · 1 rated');
    expect(await idsIn(paths.logs(member.uid))).not.toHaveLength(2);
  });

  it('advances without the network, shows the failed save, and retries it', async () => {
    phone.loseSignal();
    await tap('2.5 stars');
    await expectToSee('Second');
    await expectToSee('1 rating not saved');

    phone.regainSignal();
    await tap('Retry');

    await settlesTo(paths.log(member.uid, first.id), { rating: 2.5 });
  });

  it('offers to take rated albums out of the queue', async () => {
    await tap('4 stars', 'Remove', 'Back');

    await expectToSee('1 album to hear');
  });
});

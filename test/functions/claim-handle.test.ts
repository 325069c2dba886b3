import { search, updateProfile } from '@cratefold/api';
import { paths } from '@cratefold/contracts';

import { callRaw, createMember, createUser } from '../support/clients';
import { eventually } from '../support/eventually';
import { read } from '../support/server';

it('creates a plain user’s profile under the tidied handle', async () => {
  const user = await createUser();

  await callRaw(user, 'claimHandle', { handle: ' @Vinyl_Fan ', role: 'moderator' });

  expect(await read(paths.profile(user.uid))).toMatchObject({ handle: 'vinyl_fan', role: 'user' });
});

it('gives a handle to exactly one of two people who race for it', async () => {
  const racers = await Promise.all([createUser(), createUser()]);

  const outcomes = await Promise.allSettled(
    racers.map((user) => callRaw(user, 'claimHandle', { handle: 'prize' })),
  );

  expect(outcomes.map((outcome) => outcome.reason?.code).sort()).toEqual([
    'functions/already-exists',
    undefined,
  ]);
});

it('succeeds again for the member who has the handle', async () => {
  const member = await createMember();

  await expect(callRaw(member, 'claimHandle', { handle: member.handle })).resolves.toEqual({
    handle: member.handle,
  });
});

it('refuses a second handle', async () => {
  const member = await createMember();

  await expect(callRaw(member, 'claimHandle', { handle: 'second' })).rejects.toThrow(
    'already have a handle',
  );
});

it('lets search find a member under their new name', async () => {
  const member = await createMember();

  await updateProfile(member, { displayName: 'Dusty Grooves' });

  await eventually(async () =>
    expect(await search(member, { query: 'dusty', kind: 'user' })).toMatchObject([
      { id: member.uid },
    ]),
  );
});

import { rateAlbum } from '@cratefold/api';
import { paths } from '@cratefold/contracts';
import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { createAlbums, createCollection, editElsewhere } from '@test/builders';
import { createMember } from '@test/clients';
import { eventually } from '@test/eventually';
import {
  expectNotToSee,
  expectOrder,
  expectToSee,
  launch,
  openProfile,
  signInAs,
  tap,
  type,
} from '@test/phone';
import { db } from '@test/server';

const UNAVAILABLE = 'This collection is not available';

let owner, viewer, albums, crate, link;
beforeEach(async () => {
  [owner, viewer, albums] = await Promise.all([
    createMember(),
    createMember(),
    createAlbums(['Zuma', 'Arc']),
  ]);
  crate = await createCollection(owner, {
    isPublic: true,
    description: 'Mine',
    albums: [{ ...albums[0], note: 'Play loud' }, albums[1]],
  });
  link = `cratefold://collections/${owner.uid}/${crate.id}`;
});

const makePrivate = () =>
  editElsewhere(owner, crate.id, { type: 'describe', fields: { isPublic: false } });

it('shows a public collection from its owner’s profile, read-only', async () => {
  await launch(viewer);

  await openProfile(owner);
  await tap('Collections', crate.name);

  await expectOrder(['Zuma', 'Arc']);
  expect(screen.queryByLabelText(/^(Options for|Edit collection|Add albums)/)).toBeNull();
});

it('counts what the viewer has heard, not the owner', async () => {
  await rateAlbum(viewer, albums[1].id, 3);

  await launch(viewer, { link });

  await expectToSee('Heard 1 of 2');
});

it('clears from an open screen, and from the profile behind it, when made private', async () => {
  await launch(viewer);
  await openProfile(owner);
  await tap('Collections', crate.name);
  await expectToSee('Play loud');

  await makePrivate();

  await expectToSee(UNAVAILABLE);
  await expectNotToSee('Play loud');
  await tap('Go back');
  await expectToSee('No public collections');
});

it('saves a private copy of the albums and their order alone', async () => {
  await launch(viewer, { link });

  await tap('Save a copy');
  await type('Name', 'Borrowed');
  await tap('Save');

  await eventually(async () => {
    const [copy] = (await db.collection(paths.collections(viewer.uid)).get()).docs;
    const items = (await copy.ref.collection('items').orderBy('position').get()).docs;
    expect(copy.data()).toMatchObject({ name: 'Borrowed', isPublic: false, description: '' });
    expect(items.map((item) => [item.id, item.get('note')])).toEqual(
      albums.map(({ id }) => [id, undefined]),
    );
  });
});

it('shares a web link to the collection', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await launch(owner, { link });

  await tap('Share');

  expect(share.mock.lastCall[0].message).toContain(
    `/openApp#/collections/${owner.uid}/${crate.id}`,
  );
});

it('opens a link after sign-in', async () => {
  await launch(undefined, { link });

  await signInAs(viewer);

  await expectToSee('Play loud');
});

it('shows "not available" for a link to a private collection', async () => {
  await makePrivate();

  await launch(viewer, { link });

  await expectToSee(UNAVAILABLE);
});

it('shows the same for a link to a deleted collection', async () => {
  await editElsewhere(owner, crate.id, { type: 'delete' });

  await launch(viewer, { link });

  await expectToSee(UNAVAILABLE);
});

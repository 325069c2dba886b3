import { fireEvent, screen } from '@testing-library/react-native';
import { createAlbum, createAlbums, createCollection } from '@test/builders';
import { createMember } from '@test/clients';
import { eventually } from '@test/eventually';
import {
  control,
  drag,
  expectNotToSee,
  expectOrder,
  expectToSee,
  launch,
  openAlbum,
  tap,
  type,
} from '@test/phone';
import { db, idsIn, read, settlesTo } from '@test/server';

let albums, member, crate;

beforeAll(async () => {
  albums = await createAlbums(['Zuma', 'Arc', 'Moon'].map((title) => ({ title, id: title })));
});

beforeEach(async () => {
  member = await createMember();
  crate = await createCollection(member, {
    name: 'Best',
    isRanked: true,
    albums: albums.with(1, { id: 'Arc', note: 'Play loud' }),
  });
  await launch(member);
});

const expectStored = (ids) =>
  eventually(async () => expect(await idsIn(crate.itemsPath, 'position')).toEqual(ids));

describe('in a collection', () => {
  beforeEach(() => tap('Library', 'Best'));

  it('reorders by dragging', async () => {
    await drag('Albums in Best', 0, 2);

    await expectOrder(['Arc', 'Moon', 'Zuma']);
    await expectStored(['Arc', 'Moon', 'Zuma']);
  });

  it('moves an album to the top', async () => {
    await tap('Options for Moon', 'Move to top');

    await expectStored(['Moon', 'Zuma', 'Arc']);
  });

  it('moves an album to the bottom', async () => {
    await tap('Options for Arc', 'Move to bottom');

    await expectStored(['Zuma', 'Moon', 'Arc']);
  });

  it('moves an album to a typed position', async () => {
    await tap('Options for Zuma', 'Move to position');
    await type('Position', ' 2 ');
    await tap('Move');

    await expectStored(['Arc', 'Zuma', 'Moon']);
  });

  it('refuses a position outside the list', async () => {
    await tap('Options for Zuma', 'Move to position');
    await type('Position', '4');
    await tap('Move');

    await expectToSee('A whole number from 1 to 3');
  });

  it('moves an album by a screen reader’s action', async () => {
    fireEvent(await control('Moon'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    });

    await expectStored(['Zuma', 'Moon', 'Arc']);
  });

  it('restores place and note with Undo', async () => {
    await tap('Options for Arc', 'Remove');
    await expectStored(['Zuma', 'Moon']);

    await tap('Undo');

    await expectStored(['Zuma', 'Arc', 'Moon']);
    await expectToSee('Play loud');
  });

  it('saves a note', async () => {
    await tap('Options for Zuma', 'Add a note');
    await type('Note', 'For the car');
    await tap('Save note');

    await settlesTo(`${crate.itemsPath}/Zuma`, { note: 'For the car' });
  });

  it('asks before closing an unsaved note', async () => {
    await tap('Options for Zuma', 'Add a note');
    await type('Note', 'Half a');

    await tap('Close');

    await expectToSee('What you typed is not saved.');
  });

  it('keeps the stored order and the ranks when the view is sorted', async () => {
    await tap('View by', 'Title');

    await expectOrder(['Arc', 'Moon', 'Zuma']);
    await expectOrder([2, 3, 1]);
    await expectStored(['Zuma', 'Arc', 'Moon']);
  });

  it('stores a sorted view with "Keep this order", after asking', async () => {
    await tap('View by', 'Title', 'Keep this order', 'Reorder');

    await expectStored(['Arc', 'Moon', 'Zuma']);
  });

  it('filters, and offers no dragging while it does', async () => {
    await tap('Filter');
    await type('Filter this collection', 'moo');

    await expectToSee('Moon');
    await expectNotToSee('Zuma');
    expect(screen.queryByLabelText('Move Moon')).toBeNull();
  });

  it('shows covers with their ranks', async () => {
    await tap('Covers');

    await expectOrder(['1. Zuma', '2. Arc', '3. Moon']);
  });

  it('deletes the collection after asking', async () => {
    await tap('Edit collection', 'Delete collection', 'Delete');

    await expectToSee('No collections yet');
    await expectStored([]);
    expect(await read(crate.path)).toBeUndefined();
  });

  it('refuses a name of spaces', async () => {
    await tap('Edit collection');
    await type('Name', '   ');
    await tap('Save');

    await expectToSee('1–60 characters');
  });
});

it('shows a hidden album as no longer available', async () => {
  const hidden = await createAlbum();
  await db.doc(`albums/${hidden.id}`).update({ hidden: true });
  const { name } = await createCollection(member, { albums: [hidden] });

  await tap('Library', name);

  await expectToSee('No longer available');
});

describe('the list of collections', () => {
  beforeEach(async () => {
    await createCollection(member, { name: 'Worst' });
    await tap('Library');
  });

  it('is sorted by last changed, or by name', async () => {
    await expectOrder(['Worst', 'Best']);

    await tap('Sort by', 'Name');

    await expectOrder(['Best', 'Worst']);
  });

  it('filters by name', async () => {
    await type('Filter by name', 'wor');

    await expectToSee('Worst');
    await expectNotToSee('Best');
  });
});

describe('from an album', () => {
  beforeEach(async () => {
    await openAlbum(albums[0]);
    await tap('Add to collection');
  });

  it('ticks the collections that hold it', async () => {
    expect(await control('Best')).toBeChecked();
  });

  it('creates a collection on the spot', async () => {
    await tap('New collection');
    await type('Name', 'Fresh');
    await tap('Create and add');

    expect(await control('Fresh, 1 album, private')).toBeChecked();
  });
});

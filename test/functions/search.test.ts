import { getDiscography, getDiscographyYears, search } from '@cratefold/api';
import times from 'lodash/times';

import { createAlbum, createAlbums } from '../support/builders';
import { createMember } from '../support/clients';

let member;
const titlesFor = async (query, kind = 'album') =>
  (await search(member, { query, kind })).map((result) => result.title);

beforeAll(async () => {
  member = await createMember();
  // More matches for each word than a search reads, with ids that sort ahead of the wanted albums.
  await createAlbums([
    ...times(70, (index) => ({ id: `a${index}`, title: `Blue Mood ${index}`, artist: 'Weezer' })),
    ...times(70, (index) => ({ id: `b${index}`, title: `Train Song ${index}` })),
    { id: 'z1', title: 'Blue', artist: 'Weezer' },
    { id: 'z2', title: 'The Blue Train', artist: 'Björk' },
  ]);
});

it('ranks an exact title first among more matches than it reads', async () => {
  expect((await titlesFor('BLUE'))[0]).toBe('Blue');
});

it('ranks an exact title with its artist first among more matches than it reads', async () => {
  expect((await titlesFor('weezer blue'))[0]).toBe('Blue');
});

it('narrows by every word, where each alone has too many matches', async () => {
  expect(await titlesFor('tra blu')).toEqual(['The Blue Train']);
});

it('matches across title and artist', async () => {
  expect(await search(member, { query: 'bjork train', kind: 'album' })).toMatchObject([
    { id: 'z2', subtitle: 'Björk' },
  ]);
});

it('finds artists', async () => {
  expect(await titlesFor('bjo', 'artist')).toEqual(['Björk']);
});

it('keeps EPs apart from albums', async () => {
  await createAlbum({ title: 'Shorter', type: 'EP' });

  expect([await titlesFor('shorter', 'ep'), await titlesFor('shorter')]).toEqual([['Shorter'], []]);
});

it.each(['( )', '...', '____', '*[/~\\', '★', 'constructor', '__proto__', '依然范特西'])(
  'finds the title %s',
  async (title) => {
    await createAlbum({ title });

    expect((await titlesFor(title))[0]).toBe(title);
  },
);

it('finds nothing for a blank query', async () => {
  expect(await titlesFor('  ')).toEqual([]);
});

describe('a discography', () => {
  const titlesWith = async (filter) =>
    (await getDiscography(member, 'band', { type: null, year: null, ...filter })).items.map(
      (album) => album.title,
    );

  beforeAll(() =>
    createAlbums([
      { artistId: 'band', title: 'Undated', date: '' },
      { artistId: 'band', title: 'Debut', date: '1989' },
      { artistId: 'band', title: 'Short', date: '1991-02', type: 'EP' },
      { artistId: 'band', title: 'Second', date: '1991-11-04' },
    ]),
  );

  it('is newest first, with undated releases last', async () => {
    expect(await titlesWith({})).toEqual(['Second', 'Short', 'Debut', 'Undated']);
  });

  it('filters by type', async () => {
    expect(await titlesWith({ type: 'ep' })).toEqual(['Short']);
  });

  it('filters by year, however precise the date', async () => {
    expect([
      await titlesWith({ year: 1989 }),
      await titlesWith({ year: 1991, type: 'album' }),
    ]).toEqual([['Debut'], ['Second']]);
  });

  it('spans the years of its dated releases', async () => {
    expect(await getDiscographyYears(member, 'band')).toEqual([1991, 1990, 1989]);
  });
});

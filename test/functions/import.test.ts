import { gzipSync } from 'node:zlib';

import { paths } from '@cratefold/contracts';

import { aRelease, importAll } from '../support/builders';
import { unique } from '../support/clients';
import { npmRun, scratchFile } from '../support/commands';
import { db, read } from '../support/server';

const jsonLines = (releases) => releases.map((release) => JSON.stringify(release)).join('\n');
const trackTitles = async (id) =>
  (await read(paths.tracklist(id))).tracks.map((track) => track.title);

function pressingsOf(id) {
  const album = {
    id,
    title: 'One Album',
    artist: 'One Band',
    artistId: 'band',
    firstDate: '1990-05',
  };
  return [
    aRelease({ ...album, date: '1989', status: 'Bootleg', tracks: ['Leaked'] }),
    aRelease({ ...album, date: '1990-05-01', tracks: ['Original'], barcode: '720642442517' }),
    aRelease({ ...album, date: '1990', tracks: ['Some time that year'] }),
    aRelease({ ...album, date: '', tracks: ['Undated'], barcode: '5012345678900' }),
  ];
}

describe('the pressings of one album', () => {
  it.each([
    ['in order', (pressings) => pressings],
    ['in reverse', (pressings) => pressings.reverse()],
  ])('give the earliest official tracklist, imported one by one %s', async (_, arrange) => {
    const id = unique('album');

    for (const pressing of arrange(pressingsOf(id))) await importAll([pressing]);

    expect(await trackTitles(id)).toEqual(['Original']);
    expect(await read(paths.album(id))).toMatchObject({ releaseDate: '1990-05' });
  });

  it('count as one album', async () => {
    expect(await importAll(pressingsOf(unique('album')))).toMatchObject({
      added: { album: 1 },
      morePressings: 3,
    });
  });

  it('each lead to it by their barcode', async () => {
    await importAll([
      aRelease({ id: 'both', barcode: '111111111117' }),
      aRelease({ id: 'both', barcode: '2222222222222' }),
    ]);

    expect(await read(paths.barcode('00111111111117'))).toEqual({ albumId: 'both' });
    expect(await read(paths.barcode('02222222222222'))).toEqual({ albumId: 'both' });
  });
});

describe('running it again', () => {
  it('writes nothing', async () => {
    const pressings = pressingsOf(unique('album'));
    await importAll(pressings);

    expect(await importAll(pressings)).toMatchObject({
      added: { album: 0, artist: 0, barcode: 0 },
      updatedDocuments: 0,
    });
  });

  it('keeps the ratings when a better pressing turns up', async () => {
    const id = unique('album');
    const [bootleg, original] = pressingsOf(id);
    await importAll([bootleg]);
    await db.doc(paths.album(id)).update({ logCount: 7 });

    await importAll([original]);

    expect(await read(paths.album(id))).toMatchObject({ logCount: 7, barcode: '720642442517' });
  });

  it('keeps covers and previews that it is not given again', async () => {
    const release = aRelease({ id: 'kept' });
    await importAll([release], {
      coverTemplate: 'https://example.com/{id}',
      bySourceId: new Map([['kept-1', 'https://example.com/1']]),
    });

    expect(await importAll([release])).toMatchObject({ updatedDocuments: 0 });
  });
});

it('credits each artist of a joint album', async () => {
  const credit = [
    { name: 'Getz', joinphrase: ' & ', artist: { id: 'getz', name: 'Stan Getz' } },
    { name: 'Gilberto', artist: { id: 'gilberto', name: 'João Gilberto' } },
  ];

  await importAll([aRelease({ id: 'joint', 'artist-credit': credit })]);

  expect(await read(paths.album('joint'))).toMatchObject({
    artistName: 'Getz & Gilberto',
    artistIds: ['getz', 'gilberto'],
  });
});

it('tidies the spaces in a name', async () => {
  await importAll([aRelease({ id: 'pasted', title: ' Pink\u00a0 Moon ' })]);

  expect(await read(paths.album('pasted'))).toMatchObject({ title: 'Pink Moon' });
});

it('numbers the tracks of several discs straight through', async () => {
  await importAll([
    aRelease({
      id: 'double',
      media: [{ tracks: [{ title: 'A' }] }, { tracks: [{ title: 'B', length: null }] }],
    }),
  ]);

  expect((await read(paths.tracklist('double'))).tracks[1]).toMatchObject({
    position: 2,
    title: 'B',
    durationS: null,
  });
});

describe('npm run catalogue:import', () => {
  it('reads a .gz file and says what it added and skipped', async () => {
    const releases = [
      aRelease(),
      aRelease({ type: 'EP' }),
      aRelease({ type: 'Single' }),
      aRelease({ type: null }),
    ];

    const { stdout, exitCode } = await npmRun('catalogue:import', [
      scratchFile('all.jsonl.gz', gzipSync(jsonLines(releases))),
    ]);

    expect(stdout).toMatch(
      /Added 1 album and 1 EP.*Skipped 1 release: type is single.*Skipped 1 release: no type/s,
    );
    expect(exitCode).toBe(0);
  });

  it('names a broken line, imports the rest, and fails', async () => {
    const lines = `\uFEFF${jsonLines([aRelease()])}\r\n\r\n{"id": "cut short\r\n${jsonLines([aRelease()])}\r\n`;

    const run = await npmRun('catalogue:import', [scratchFile('windows.jsonl', lines)]);

    expect(run).toMatchObject({
      stderr: expect.stringContaining('Line 3:'),
      stdout: expect.stringContaining('Added 2 albums'),
      exitCode: 1,
    });
  });

  it('takes covers, previews and photos from its options', async () => {
    const file = scratchFile('one.jsonl', jsonLines([aRelease({ id: 'rich', artistId: 'star' })]));
    const addresses = [
      { sourceId: 'rich-1', url: 'https://example.com/1.mp3' },
      { sourceId: 'star', url: 'https://example.com/star.jpg' },
    ];

    await npmRun('catalogue:import', [
      file,
      '--covers',
      'https://example.com/{id}.jpg',
      '--addresses',
      scratchFile('a.jsonl', jsonLines(addresses)),
    ]);

    expect((await read(paths.album('rich'))).coverUrl).toBe('https://example.com/rich.jpg');
    expect((await read(paths.tracklist('rich'))).tracks[0].previewUrl).toBe(
      'https://example.com/1.mp3',
    );
    expect((await read(paths.artist('star'))).pictureUrl).toBe('https://example.com/star.jpg');
  });

  it('reads lines that end in a carriage return alone', async () => {
    const file = scratchFile('mac.jsonl', jsonLines([aRelease(), aRelease()]).replace('\n', '\r'));

    expect((await npmRun('catalogue:import', [file])).stdout).toContain('Added 2 albums');
  });

  it('fails on an empty file', async () => {
    expect(await npmRun('catalogue:import', [scratchFile('none.jsonl', '')])).toMatchObject({
      stderr: expect.stringContaining('is empty'),
      exitCode: 1,
    });
  });

  it('names a file that is missing', async () => {
    expect(await npmRun('catalogue:import', ['nowhere.jsonl'])).toMatchObject({
      stderr: expect.stringContaining('nowhere.jsonl'),
      exitCode: 1,
    });
  });

  it('stops when no project is named', async () => {
    const { stderr } = await npmRun('catalogue:import', ['any.jsonl'], {
      env: { GCLOUD_PROJECT: '' },
    });

    expect(stderr).toContain('Set GCLOUD_PROJECT');
  });
});

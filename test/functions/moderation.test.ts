import { fileReport, getChart, lookUpBarcode, resolveReport, search } from '@cratefold/api';
import { emptyHistogram, paths } from '@cratefold/contracts';

import { addByHand, createAlbum, createReview } from '../support/builders';
import { createMember, createModerator } from '../support/clients';
import { npmRun } from '../support/commands';
import { read, settlesTo } from '../support/server';

let author, reporter, moderator;
beforeEach(async () => {
  [author, reporter, moderator] = await Promise.all([
    createMember(),
    createMember(),
    createModerator(),
  ]);
});

async function report({ albumId, authorId = null }, by = reporter) {
  await fileReport(by, { albumId, authorId, reason: 'Spam' });
  return [by.uid, authorId, albumId].filter(Boolean).join('_');
}

const hide = (reportId) => resolveReport(moderator, { reportId, state: 'hidden' });

describe('a review', () => {
  let album, review;
  beforeEach(async () => {
    album = await createAlbum();
    review = await createReview(author, album, { rating: 0.5 });
  });

  it('is reported once by each member', async () => {
    await report(review);

    await expect(report(review)).rejects.toThrow('already reported');
  });

  it('is not reported by its author', async () => {
    await expect(report(review, author)).rejects.toThrow('your own review');
  });

  it('is not hidden by a plain member', async () => {
    const reportId = await report(review);

    await expect(resolveReport(reporter, { reportId, state: 'hidden' })).rejects.toThrow(
      'Only moderators',
    );
  });

  it('stays when its report is dismissed', async () => {
    const reportId = await report(review);

    await resolveReport(moderator, { reportId, state: 'dismissed' });

    expect([await read(review.path), await read(`reports/${reportId}`)]).toMatchObject([
      { hidden: false },
      { state: 'dismissed' },
    ]);
  });

  it('takes its rating out of the average when hidden', async () => {
    await settlesTo(paths.album(album.id), { ratingHistogram: emptyHistogram().with(0, 1) });

    await hide(await report(review));

    await settlesTo(paths.album(album.id), { ratingHistogram: emptyHistogram() });
  });

  it('closes its other reports when hidden', async () => {
    const second = await report(review, moderator);

    await hide(await report(review));

    expect(await read(`reports/${second}`)).toMatchObject({ state: 'hidden' });
  });

  it('stays hidden when edited', async () => {
    await hide(await report(review));

    await createReview(author, album, { body: 'Rewritten' });

    expect(await read(review.path)).toMatchObject({ body: 'Rewritten', hidden: true });
  });
});

describe('an album', () => {
  it('is not reported when it is from the catalogue', async () => {
    await expect(report({ albumId: (await createAlbum()).id })).rejects.toThrow('members added');
  });

  it('leaves search, the charts and its barcode when hidden', async () => {
    const added = await addByHand(author, {
      title: 'Rubbish',
      artist: 'Rubbish',
      barcode: '4006381333931',
    });

    await hide(await report(added));

    expect(await search(reporter, { query: 'rubbish', kind: 'album' })).toEqual([]);
    expect(await search(reporter, { query: 'rubbish', kind: 'artist' })).toEqual([]);
    expect((await getChart(reporter, 'newlyAdded')).items.map(({ id }) => id)).not.toContain(
      added.albumId,
    );
    expect(await lookUpBarcode(reporter, '4006381333931')).toBeNull();
  });

  it('leaves its artist in search when they have other albums', async () => {
    await createAlbum({ artist: 'Genuine' });

    await hide(await report(await addByHand(author, { artist: 'Genuine' })));

    expect(await search(reporter, { query: 'genuine', kind: 'artist' })).toHaveLength(1);
  });
});

describe('npm run role', () => {
  it('grants the role', async () => {
    await npmRun('role', [`@${author.handle}`, 'moderator']);

    expect(await read(paths.profile(author.uid))).toMatchObject({ role: 'moderator' });
  });

  it('removes the role', async () => {
    await npmRun('role', [moderator.handle, 'user']);

    await expect(hide('any')).rejects.toThrow('Only moderators');
  });

  it('fails for an unknown handle', async () => {
    expect(await npmRun('role', ['nobody', 'user'])).toMatchObject({
      stderr: expect.stringContaining('Nobody has'),
      exitCode: 1,
    });
  });
});

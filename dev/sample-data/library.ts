import { addAlbum, fileReport, reportSale, sendEdit, type UserClient } from '@cratefold/api';
import {
  manualAlbumInput,
  NEW_COLLECTION,
  QUEUE,
  SHELF,
  today,
  type Action,
  type CollectionDetails,
  type NewEntry,
  type OwnedItemFields,
} from '@cratefold/contracts';
import kebabCase from 'lodash/kebabCase';

import { sampleId } from './catalogue';
import type { SampleMembers } from './members';

export async function loadLibraries(members: SampleMembers): Promise<void> {
  await loadCollections(members);
  await loadShelf(members);
  const queued = ['Marquee Moon', '空中キャンプ', 'Hejira', 'Kindred', 'Innervisions'];
  await act(members.collector, QUEUE, {
    type: 'add',
    entries: queued.map((title) => album(title)),
  });

  const demo = {
    title: 'Basement Demos',
    artist: 'The Sample Band',
    type: 'ep',
    tracklist: 'A1 Soundcheck 2:10\nB1 Last Bus 3:45',
  };
  const { albumId } = await addAlbum(members.friend, manualAlbumInput.cast(demo));
  await fileReport(members.abroad, {
    albumId,
    authorId: null,
    reason: 'I can find no trace of this record.',
  });
}

async function loadCollections({ collector, friend }: SampleMembers): Promise<void> {
  await collect(
    collector,
    {
      name: 'Desert island',
      description: 'If the boat only has room for ten.',
      isPublic: true,
      isRanked: true,
    },
    [
      album('Kind of Blue', 'The first one I would carry ashore.'),
      album('Loveless'),
      album('Blue', 'For the evenings.'),
      ...[
        'Dummy',
        'Remain in Light',
        '空中キャンプ',
        'Illmatic',
        'Homogenic',
        'Pink Moon',
        'Zombie',
      ].map((title) => album(title)),
    ],
  );
  const jazz = ['Time Out', 'A Love Supreme', 'Journey in Satchidananda', 'Head Hunters'];
  await collect(
    collector,
    { name: 'Sunday jazz', isPublic: true },
    jazz.map((title) => album(title)),
  );
  await collect(collector, { name: 'Gift ideas' }, [
    album('Rumours', 'Look for a clean early copy.'),
    album('Exodus'),
  ]);
  await collect(collector, { name: 'Record fair hunt' }, []);

  const secondSides = ['Hounds of Love', 'Abbey Road', 'Purple Rain', 'Remain in Light', 'Blue'];
  await collect(
    friend,
    {
      name: 'Better on side two',
      description: 'Turn it over first.',
      isPublic: true,
      isRanked: true,
    },
    secondSides.map((title) => album(title)),
  );
}

async function loadShelf({ collector, friend, abroad, moderator }: SampleMembers): Promise<void> {
  const entries = [
    copy('Nevermind', { format: 'cassette', condition: 'G' }),
    copy('Dummy', { format: 'cd' }),
    copy('Pink Moon', { condition: 'VG+' }),
    copy('Loveless', { condition: 'VG' }),
    copy('Kind of Blue', { pressingNotes: 'Stereo reissue, 180 g', purchasePrice: '24.99' }),
  ];
  await act(collector, SHELF, { type: 'add', entries });

  for (const [index, reporter] of [friend, abroad, moderator].entries()) {
    await sell(reporter, 'Kind of Blue', `${20 + index * 10}`, 'USD');
    await sell(reporter, 'Loveless', `${80 + index * 15}`, 'EUR');
  }
}

function album(title: string, note?: string): NewEntry {
  return { id: sampleId(title), albumId: sampleId(title), fields: note ? { note } : {} };
}

function copy(title: string, fields: Partial<OwnedItemFields>): NewEntry {
  const usual = {
    format: 'vinyl',
    condition: 'NM',
    pressingNotes: '',
    purchasePrice: null,
    currency: 'USD',
  };
  return { ...album(title), fields: { ...usual, ...fields } };
}

async function act(member: UserClient, listId: string, action: Action): Promise<void> {
  await sendEdit(member, 'sample-data', { ...action, listId, at: Date.now() }, undefined);
}

async function collect(
  member: UserClient,
  details: Partial<CollectionDetails>,
  entries: NewEntry[],
): Promise<void> {
  const id = kebabCase(details.name);
  await act(member, id, { type: 'create', details: { ...NEW_COLLECTION, ...details } });
  await act(member, id, { type: 'add', entries });
}

function sell(reporter: UserClient, title: string, price: string, currency: string): Promise<void> {
  const albumId = sampleId(title);
  return reportSale(
    reporter,
    { id: `${albumId}_1`, albumId },
    { condition: 'NM', price, currency, soldOn: today() },
  );
}

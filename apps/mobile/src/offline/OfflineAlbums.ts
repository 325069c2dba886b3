import type { AlbumSummary, List } from '@cratefold/contracts';
import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';

import { hashOf } from '@/state/hashOf';
import type { Lookup } from '@/state/Lookup';

import type { DeviceStore } from './DeviceStore';
import type { Lists } from './Library';

const PARTS = 64;

function partOf(album: AlbumSummary): string {
  return `albums/${hashOf(album.id) % PARTS}`;
}

/** Keeps the title and artist of every album in the library on the device. */
export class OfflineAlbums {
  readonly needed = new Set<string>();
  private readonly seenLists = new WeakSet<List>();
  private readonly saved = new Map<string, AlbumSummary>();

  constructor(
    private readonly device: DeviceStore,
    private readonly albums: Lookup<AlbumSummary>,
  ) {}

  /** An album that has left the library is dropped when its part is next written. */
  async load(lists: Lists): Promise<void> {
    const stored = (await this.device.readAll<AlbumSummary[]>('albums/')).flat();
    this.need(lists);
    for (const album of stored) if (this.needed.has(album.id)) this.saved.set(album.id, album);
    this.albums.put([...this.saved]);
  }

  /** Notes the albums of these lists, and gives those that were not needed before. */
  need(lists: Lists): string[] {
    const added: string[] = [];
    for (const list of lists.values()) {
      if (this.seenLists.has(list)) continue;
      this.seenLists.add(list);
      for (const { albumId } of list.entries) {
        if (!this.needed.has(albumId)) added.push(albumId);
        this.needed.add(albumId);
      }
    }
    return added;
  }

  /** Writes the needed albums that are known and differ from what is on the device. */
  async save(): Promise<void> {
    const changed = [...this.needed]
      .flatMap((id) => this.albums.state.get(id) ?? [])
      .filter((album) => !isEqual(album, this.saved.get(album.id)));
    if (changed.length === 0) return;

    for (const album of changed) this.saved.set(album.id, album);
    await this.device.write(pick(groupBy([...this.saved.values()], partOf), changed.map(partOf)));
  }
}

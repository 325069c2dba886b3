import type { AlbumSummary, List } from '@cratefold/contracts';
import isEqual from 'lodash/isEqual';

import type { Lookup } from '@/state/Lookup';

import type { DeviceStore } from './DeviceStore';
import type { Lists } from './Library';
import { PartedFile } from './PartedFile';

/** Keeps the title and artist of every album in the library on the device. */
export class OfflineAlbums {
  readonly needed = new Set<string>();
  private readonly seenLists = new WeakSet<List>();
  private readonly file: PartedFile<AlbumSummary>;

  constructor(
    device: DeviceStore,
    private readonly albums: Lookup<AlbumSummary>,
  ) {
    this.file = new PartedFile(device, 'albums', (album) => album.id);
  }

  async load(lists: Lists): Promise<void> {
    this.need(lists);
    const stored = await this.file.load((album) => this.needed.has(album.id));
    this.albums.put(stored.map((album) => [album.id, album]));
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

  /** Writes those of these albums that are needed, known, and not yet on the device as they are. */
  async save(albumIds: string[]): Promise<void> {
    const changed = albumIds
      .filter((id) => this.needed.has(id))
      .flatMap((id) => this.albums.state.get(id) ?? [])
      .filter((album) => !isEqual(album, this.file.get(album.id)));
    if (changed.length === 0) return;

    for (const album of changed) this.file.put(album);
    await this.file.save();
  }
}

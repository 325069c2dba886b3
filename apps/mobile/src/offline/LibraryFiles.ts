import {
  byPosition,
  diffEntries,
  type Edit,
  type Entry,
  type List,
  type ListId,
} from '@cratefold/contracts';
import groupBy from 'lodash/groupBy';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import { hashOf } from '@/state/hashOf';

import type { DeviceStore } from './DeviceStore';

/** Android reads at most 2 MB a key. In parts the longest list fits, and an edit rewrites one part. */
const PARTS = 8;

type Head = Omit<List, 'entries'> & { listId: ListId };
type Part = { listId: ListId; entries: Entry[] };

export interface StoredLibrary {
  copies: Map<ListId, List>;
  pending: Edit[];
  hasSynced: boolean;
}

function partOf(entry: Entry): number {
  return hashOf(entry.id) % PARTS;
}

/** How the lists and the waiting edits are laid out on the device. */
export class LibraryFiles {
  /** The lists as they are on the device, where that is known for sure. */
  private readonly saved = new Map<ListId, List>();

  constructor(private readonly device: DeviceStore) {}

  async load(): Promise<StoredLibrary> {
    const [heads, parts, edits, [hasSynced = false]] = await Promise.all([
      this.device.readAll<Head>('head/'),
      this.device.readAll<Part>('entries/'),
      this.device.readAll<Edit>('edit/'),
      this.device.readAll<boolean>('hasSynced'),
    ]);
    const partsByList = groupBy(parts, 'listId');
    for (const { listId, ...head } of heads) {
      const entries = partsByList[listId]?.flatMap((part) => part.entries) ?? [];
      this.saved.set(listId, { ...head, entries: entries.sort(byPosition) });
    }
    return { copies: new Map(this.saved), pending: sortBy(edits, 'at'), hasSynced };
  }

  saveEdit(edit: Edit): Promise<void> {
    return this.device.write({ [`edit/${edit.at}`]: edit });
  }

  removeEdit(edit: Edit): Promise<void> {
    return this.device.remove([`edit/${edit.at}`]);
  }

  markSynced(): Promise<void> {
    return this.device.write({ hasSynced: true });
  }

  async saveList(listId: ListId, list: List): Promise<void> {
    const { entries, ...head } = list;
    const before = this.saved.get(listId);
    this.saved.delete(listId);

    const touched = before && Object.values(diffEntries(before.entries, entries)).flat();
    const dirtyParts = touched ? [...new Set(touched.map(partOf))] : range(PARTS);
    const entriesByPart = groupBy(entries, partOf);
    await this.device.write(
      Object.fromEntries(
        dirtyParts.map((part) => [
          `entries/${listId}/${part}`,
          { listId, entries: entriesByPart[part] ?? [] },
        ]),
      ),
    );
    // The revision goes last. If the app dies before this, the list looks old and is pulled again.
    await this.device.write({ [`head/${listId}`]: { ...head, listId } });
    this.saved.set(listId, list);
  }

  removeList(listId: ListId): Promise<void> {
    this.saved.delete(listId);
    return this.device.remove([
      `head/${listId}`,
      ...range(PARTS).map((part) => `entries/${listId}/${part}`),
    ]);
  }
}

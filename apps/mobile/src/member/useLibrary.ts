import { describeError } from '@cratefold/api';
import {
  EMPTY_LIST,
  placeAmong,
  type Action,
  type Entry,
  type Fields,
  type ListId,
} from '@cratefold/contracts';
import { showToast } from '@cratefold/ui';

import type { LibraryState } from '@/offline/Library';
import { useStore } from '@/state/Store';

import { useMember } from './MemberProvider';

export function useLibrary<Part>(select: (state: LibraryState) => Part): Part {
  return useStore(useMember().library, select);
}

export function useEntries(listId: ListId): Entry[] {
  return useLibrary(({ lists }) => (lists.get(listId) ?? EMPTY_LIST).entries);
}

export interface ListEditor {
  edit(action: Action): void;
  add(albumId: string): void;
  move(entryId: string, index: number): void;
  /** Offers Undo, which puts the entry back in its place with these fields. */
  remove(entryId: string, message: string, fields?: Fields): void;
}

/** Edits a collection, the queue or the shelf. An edit that cannot be made is told in a toast. */
export function useListEditor(listId: ListId): ListEditor {
  const { library } = useMember();
  const entries = (): Entry[] => library.state.lists.get(listId)?.entries ?? [];

  function edit(action: Action): void {
    library
      .edit(listId, action)
      .catch((error) => showToast(describeError(error), { tone: 'danger' }));
  }

  function move(entryId: string, index: number): void {
    const others = entries().filter((entry) => entry.id !== entryId);
    edit({ type: 'move', entryId, place: placeAmong(others, index) });
  }

  function remove(entryId: string, message: string, fields?: Fields): void {
    const before = entries();
    const entry = before.find(({ id }) => id === entryId);
    if (!entry) return;
    const restored = {
      id: entryId,
      albumId: entry.albumId,
      fields: entry.note ? { note: entry.note } : fields,
    };
    const undo: Action = {
      type: 'add',
      entries: [restored],
      place: placeAmong(before, before.indexOf(entry)),
    };

    edit({ type: 'remove', entryId });
    showToast(message, { action: { label: 'Undo', onPress: () => edit(undo) } });
  }

  return {
    edit,
    move,
    remove,
    add: (albumId) => edit({ type: 'add', entries: [{ id: albumId, albumId }] }),
  };
}

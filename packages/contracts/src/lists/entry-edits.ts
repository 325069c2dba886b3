import type { Edit, NewEntry, Place } from './edit';
import type { Entry } from './list';
import { insertAt, renumber } from './positions';
import { mergeFields, stamped, stampOf, stampsFor } from './stamps';

type EditOf<Type extends Edit['type']> = Extract<Edit, { type: Type }>;

export function addEntries(entries: Entry[], edit: EditOf<'add'>): Entry[] {
  const missing = new Map(edit.entries.map((added) => [added.id, added]));
  const present = entries.map((entry) => {
    const twin = missing.get(entry.id);
    missing.delete(entry.id);
    return twin ? addAgain(entry, twin, edit.at) : entry;
  });
  if (missing.size === 0 && present.every((entry, index) => entry === entries[index])) {
    return entries;
  }

  const created = [...missing.values()].map(({ id, albumId, fields = {} }) => ({
    ...fields,
    id,
    albumId,
    position: 0,
    addedAt: edit.at,
    editedAt: stampsFor(Object.keys(fields), edit.at),
  }));
  return insertAt(present, edit.place ? indexOf(edit.place, present) : present.length, created);
}

/**
 * Two devices added the same album. It counts as added at the earlier time, so that the edits of
 * both apply, and as wanted until the later one, so that only a removal after that takes it out.
 */
function addAgain(entry: Entry, twin: NewEntry, at: number): Entry {
  const wantedAt = stampOf(entry, 'wanted');
  const isKnown = at >= entry.addedAt && at <= wantedAt;
  const widened = isKnown
    ? entry
    : stamped(
        { ...twin.fields, ...entry, addedAt: Math.min(entry.addedAt, at) },
        'wanted',
        Math.max(wantedAt, at),
      );
  return mergeFields(widened, twin.fields ?? {}, at);
}

export function changeEntry(entries: Entry[], { entryId, fields, at }: EditOf<'change'>): Entry[] {
  const target = entries.find((entry) => entry.id === entryId);
  const changed = target && mergeFields(target, fields, at);
  if (!changed || changed === target) return entries;
  return entries.map((entry) => (entry === target ? changed : entry));
}

export function moveEntry(entries: Entry[], { entryId, place, at }: EditOf<'move'>): Entry[] {
  const target = entries.find((entry) => entry.id === entryId);
  if (!target || at <= stampOf(target, 'position')) return entries;
  const others = entries.filter((entry) => entry !== target);
  return insertAt(others, indexOf(place, others), [stamped(target, 'position', at)]);
}

export function removeEntry(entries: Entry[], { entryId, at }: EditOf<'remove'>): Entry[] {
  const target = entries.find((entry) => entry.id === entryId);
  if (!target || at <= stampOf(target, 'wanted')) return entries;
  return entries.filter((entry) => entry !== target);
}

/** Entries that the sort did not know of, or that were moved after it, stay where they are. */
export function sortEntries(entries: Entry[], { order, at }: EditOf<'sort'>): Entry[] {
  const byId = new Map(entries.map((entry) => [entry.id, entry]));
  const sorted = order
    .flatMap((id) => byId.get(id) ?? [])
    .filter((entry) => at > stampOf(entry, 'position'));
  if (sorted.length === 0) return entries;

  const moving = new Set(sorted);
  const incoming = moving.values();
  return renumber(
    entries.map((entry) =>
      moving.has(entry) ? stamped(incoming.next().value ?? entry, 'position', at) : entry,
    ),
  );
}

function indexOf({ afterId, index }: Place, entries: Entry[]): number {
  const neighbour = entries.findIndex((entry) => entry.id === afterId);
  return neighbour >= 0 ? neighbour + 1 : Math.min(index, entries.length);
}

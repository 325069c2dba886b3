import type { Edit } from './edit';
import { addEntries, changeEntry, moveEntry, removeEntry, sortEntries } from './entry-edits';
import { EMPTY_LIST, isCollection, type Entry, type List } from './list';
import { mergeFields } from './stamps';

/**
 * The list after an edit, or undefined if it does not exist then. The screen and the write to the
 * server both come from here. An edit that changes nothing gives back the very same list.
 */
export function applyEdit(list: List | undefined, edit: Edit): List | undefined {
  const { at } = edit;
  if (edit.type === 'delete') return undefined;
  if (edit.type === 'create') {
    const details = { ...edit.details, addedAt: at, editedAt: {} };
    return list ?? { ...EMPTY_LIST, details, updatedAt: at };
  }
  if (!list && isCollection(edit.listId)) return undefined;

  const before = list ?? EMPTY_LIST;
  if (edit.type === 'describe') {
    const details = before.details && mergeFields(before.details, edit.fields, at);
    return details === before.details ? list : { ...before, details, updatedAt: at };
  }
  const entries = editEntries(before.entries, edit);
  return entries === before.entries ? list : { ...before, entries, updatedAt: at };
}

type EntryEdit = Exclude<Edit, { type: 'create' | 'describe' | 'delete' }>;

function editEntries(entries: Entry[], edit: EntryEdit): Entry[] {
  switch (edit.type) {
    case 'add':
      return addEntries(entries, edit);
    case 'change':
      return changeEntry(entries, edit);
    case 'move':
      return moveEntry(entries, edit);
    case 'remove':
      return removeEntry(entries, edit);
    case 'sort':
      return sortEntries(entries, edit);
  }
}

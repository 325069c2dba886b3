import { isCollection, type Edit, type List } from '@cratefold/contracts';

const DOINGS: Record<Edit['type'], string> = {
  create: 'creating',
  describe: 'editing',
  delete: 'deleting',
  add: 'adding to',
  change: 'editing an album in',
  move: 'moving an album in',
  remove: 'removing an album from',
  sort: 'sorting',
};

/** "adding to “Sunday jazz”", "moving an album in your queue". */
export function describeEdit(edit: Edit, list: List | undefined): string {
  const name = edit.type === 'create' ? edit.details.name : list?.details?.name;
  const collection = name ? `“${name}”` : 'a collection';
  return `${DOINGS[edit.type]} ${isCollection(edit.listId) ? collection : `your ${edit.listId}`}`;
}

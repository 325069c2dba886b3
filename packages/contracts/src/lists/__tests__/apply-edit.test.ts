import * as fc from 'fast-check';

import { applyEdit } from '../apply-edit';
import { NEW_COLLECTION } from '../collection';
import { editTime } from '../edit';
import { diffEntries } from '../list';

const add = (at, ...ids) => ({ at, type: 'add', entries: ids.map((id) => ({ id, albumId: id })) });
const remove = (at, entryId) => ({ at, type: 'remove', entryId });
const note = (at, entryId, text) => ({ at, type: 'change', entryId, fields: { note: text } });
const move = (at, entryId, afterId, index = 0) => ({
  at,
  type: 'move',
  entryId,
  place: { afterId, index },
});
const sort = (at, order) => ({ at, type: 'sort', order: [...order] });
const describeAs = (at, fields) => ({ at, type: 'describe', fields });

/** The edits are given in the order in which they reach the server. */
const after = (list, ...edits) =>
  edits.reduce((current, edit) => applyEdit(current, { ...edit, listId: 'crate' }), list);
const orderOf = (list) => list.entries.map((entry) => entry.id).join('');

const details = { ...NEW_COLLECTION, name: 'Crate', isPublic: true };
const abcd = after(undefined, { at: 1, type: 'create', details }, add(2, ...'abcd'));

describe('on one device', () => {
  it('holds an album once', () => {
    expect(orderOf(after(abcd, add(3, 'b', 'e', 'e')))).toBe('abcde');
  });

  it('changes one entry for a move', () => {
    const moved = after(abcd, move(3, 'a', 'd'));
    expect(orderOf(moved)).toBe('bcda');
    expect(diffEntries(abcd.entries, moved.entries).changed).toHaveLength(1);
  });

  it('keeps the order of the rest when one album is removed', () => {
    const shuffled = after(abcd, sort(3, 'dbca'));
    const shorter = after(shuffled, remove(4, 'b'));
    expect(orderOf(shorter)).toBe('dca');
    expect(diffEntries(shuffled.entries, shorter.entries).changed).toEqual([]);
  });

  it('stamps an edit after the version it was made on, even with a slow clock', () => {
    expect(editTime(after(abcd, note(500, 'a', 'x')), 100)).toBe(501);
  });
});

describe('when edits arrive out of order', () => {
  it('does not let an old rename undo "make private"', () => {
    const list = after(
      abcd,
      describeAs(9, { isPublic: false }),
      describeAs(5, { name: 'Renamed' }),
    );
    expect(list.details).toMatchObject({ name: 'Renamed', isPublic: false });
  });

  it('keeps the note that was made last, not the one that arrived last', () => {
    expect(after(abcd, note(9, 'a', 'new'), note(5, 'a', 'old')).entries[0].note).toBe('new');
  });

  it('keeps the move that was made last', () => {
    expect(orderOf(after(abcd, move(9, 'a', 'd'), move(5, 'a', 'b')))).toBe('bcda');
  });

  it('drops an edit to an album that is gone', () => {
    expect(orderOf(after(abcd, remove(5, 'a'), note(9, 'a', 'x'), move(10, 'a', 'd')))).toBe('bcd');
  });

  it('drops an edit to a collection that is gone', () => {
    expect(
      after(abcd, { at: 5, type: 'delete' }, add(9, 'e'), describeAs(10, { name: 'x' })),
    ).toBeUndefined();
  });

  it('keeps an album that was added again after an old removal was made', () => {
    expect(orderOf(after(abcd, remove(4, 'a'), add(9, 'a'), remove(5, 'a')))).toBe('bcda');
  });

  it('keeps the note of the earlier of two devices that added the same album', () => {
    expect(after(abcd, add(9, 'e'), add(5, 'e'), note(6, 'e', 'mine')).entries[4].note).toBe(
      'mine',
    );
  });

  it('puts a moved album after its neighbour although the list was renumbered', () => {
    expect(orderOf(after(abcd, sort(5, 'dcba'), move(9, 'a', 'c', 2)))).toBe('dcab');
  });

  it('puts a moved album at its index when its neighbour has gone', () => {
    expect(orderOf(after(abcd, remove(5, 'b'), move(9, 'a', 'b', 1)))).toBe('cad');
  });

  it('neither revives nor loses an album in a sort', () => {
    expect(orderOf(after(abcd, remove(4, 'b'), add(5, 'e'), sort(9, 'dcba')))).toBe('dcae');
  });

  it('does not let an old sort undo a later move', () => {
    expect(orderOf(after(abcd, move(9, 'b', null), sort(5, 'dcba')))).toBe('bdca');
  });
});

it('changes nothing when any edit is applied twice', () => {
  const at = fc.integer({ min: 3, max: 30 });
  const id = fc.constantFrom(...'abcdef');
  const anyEdit = fc.oneof(
    fc.tuple(at, id).map((args) => add(...args)),
    fc.tuple(at, id).map((args) => remove(...args)),
    fc.tuple(at, id, fc.string()).map((args) => note(...args)),
    fc.tuple(at, id, id, fc.nat(6)).map((args) => move(...args)),
    fc.tuple(at, fc.shuffledSubarray([...'abcdef'])).map((args) => sort(...args)),
    fc.tuple(at, fc.record({ name: fc.string() })).map((args) => describeAs(...args)),
  );
  const isRepeatable = (earlier, edit) => {
    const once = after(abcd, ...earlier, edit);
    expect(after(once, edit)).toBe(once);
  };
  fc.assert(fc.property(fc.array(anyEdit), anyEdit, isRepeatable), { seed: 1, numRuns: 1000 });
});

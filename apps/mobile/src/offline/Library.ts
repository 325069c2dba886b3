import { Refusal } from '@cratefold/api';
import {
  applyEdit,
  editTime,
  sizeProblem,
  type Action,
  type Edit,
  type List,
  type ListId,
} from '@cratefold/contracts';
import last from 'lodash/last';

import { Store } from '@/state/Store';

import { DEVICE_WRITE_FAILED } from './DeviceStore';
import type { LibraryFiles, StoredLibrary } from './LibraryFiles';

export type Lists = ReadonlyMap<ListId, List>;

export interface LibraryState {
  /** The last copies from the server. */
  copies: Lists;
  /** Edits that the server has not confirmed, oldest first. */
  pending: Edit[];
  /** What the screens show: the copies with the pending edits on top. */
  lists: Lists;
  /** False until this phone has once fetched everything, when "no lists" may mean "not yet". */
  hasSynced: boolean;
}

function withList(lists: Lists, listId: ListId, list: List | undefined): Lists {
  const changed = new Map(lists);
  if (list) changed.set(listId, list);
  else changed.delete(listId);
  return changed;
}

/** The member's collections, queue and shelf on this phone. It never touches the network. */
export class Library extends Store<LibraryState> {
  private readonly beingStored = new Set<Edit>();
  private lastEditTime: number;

  constructor(
    private readonly files: LibraryFiles,
    stored: StoredLibrary,
    private readonly now: () => number = Date.now,
  ) {
    const lists = stored.pending.reduce<Lists>(
      (all, edit) => withList(all, edit.listId, applyEdit(all.get(edit.listId), edit)),
      stored.copies,
    );
    super({ ...stored, lists });
    this.lastEditTime = last(stored.pending)?.at ?? 0;
  }

  /** Shows the edit at once, and resolves when it is stored. If it rejects, the edit is not made. */
  async edit(listId: ListId, action: Action): Promise<void> {
    const { lists, pending } = this.state;
    const at = editTime(lists.get(listId), Math.max(this.now(), this.lastEditTime + 1));
    const edit = { ...action, listId, at };
    const edited = applyEdit(lists.get(listId), edit);
    const problem = action.type === 'add' && sizeProblem(listId, edited?.entries.length ?? 0);
    if (problem) throw new Refusal(problem);

    this.lastEditTime = at;
    this.beingStored.add(edit);
    this.setState({
      ...this.state,
      lists: withList(lists, listId, edited),
      pending: [...pending, edit],
    });
    try {
      await this.files.saveEdit(edit);
    } catch {
      this.replay(listId, this.state.copies.get(listId), edit);
      throw new Refusal(DEVICE_WRITE_FAILED);
    } finally {
      this.beingStored.delete(edit);
      this.setState(this.state);
    }
  }

  /** An edit is stored before it is sent. */
  nextToSend(): Edit | undefined {
    const [oldest] = this.state.pending;
    return oldest && !this.beingStored.has(oldest) ? oldest : undefined;
  }

  /** Takes the server's copy of a list, and retires the edit that the server has dealt with. */
  async accept(listId: ListId, copy: List | undefined, settled?: Edit): Promise<void> {
    this.replay(listId, copy, settled);
    try {
      await (copy ? this.files.saveList(listId, copy) : this.files.removeList(listId));
    } finally {
      if (settled) await this.files.removeEdit(settled);
    }
  }

  async markSynced(): Promise<void> {
    if (this.state.hasSynced) return;
    this.setState({ ...this.state, hasSynced: true });
    await this.files.markSynced();
  }

  private replay(listId: ListId, copy: List | undefined, retired?: Edit): void {
    const { copies, lists } = this.state;
    const pending = this.state.pending.filter((edit) => edit !== retired);
    // Usually the copy is the last one plus the retired edit, and what is shown is already right.
    const isAsShown =
      copy?.revision === (copies.get(listId)?.revision ?? 0) + 1 && copy.updatedAt === retired?.at;
    const shown = isAsShown
      ? lists.get(listId)
      : pending.filter((edit) => edit.listId === listId).reduce(applyEdit, copy);
    this.setState({
      ...this.state,
      pending,
      copies: withList(copies, listId, copy),
      lists: withList(lists, listId, shown),
    });
  }
}

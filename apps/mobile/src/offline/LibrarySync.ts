import {
  confirmMembership,
  describeError,
  errorCode,
  isDenied,
  pullList,
  Refusal,
  sendEdit,
  watchRevisions,
  type Unsubscribe,
  type UserClient,
} from '@cratefold/api';
import type { Edit, ListId } from '@cratefold/contracts';
import chunk from 'lodash/chunk';

import { describeEdit } from './describeEdit';
import { DEVICE_WRITE_FAILED } from './DeviceStore';
import type { Library } from './Library';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;
const PULLS_AT_ONCE = 10;

interface SyncOptions {
  client: UserClient;
  library: Library;
  deviceId: string;
  /** Fetches what goes with the lists. It does not hold up the next edit. */
  afterPull: () => Promise<void>;
  onProblem: (message: string) => void;
}

/** Sends a library's waiting edits in order, and pulls the lists that changed elsewhere. */
export class LibrarySync {
  private subscriptions: Unsubscribe[] = [];
  /** The server has answered since the last connect, which it does only for a member. */
  private isAdmitted = false;
  private unseenRevisions?: Map<ListId, number>;
  private work?: Promise<void>;
  private failures = 0;
  private retry?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: SyncOptions) {}

  connect(): void {
    void this.disconnect();
    const { client, library } = this.options;
    this.subscriptions = [
      library.subscribe(() => this.wake()),
      watchRevisions(client, {
        next: (revisions) => {
          this.isAdmitted = true;
          this.unseenRevisions = revisions;
          this.wake();
        },
        error: () => this.reconnectLater(),
      }),
    ];
  }

  /** Resolves when the request in flight, if any, has ended. */
  async disconnect(): Promise<void> {
    clearTimeout(this.retry);
    for (const stop of this.subscriptions.splice(0)) stop();
    this.isAdmitted = false;
    await this.work;
  }

  private reconnectLater(): void {
    if (this.subscriptions.length === 0) return;
    void this.disconnect();
    const delay = Math.min(FIRST_RETRY_MS * 2 ** this.failures, LONGEST_RETRY_MS);
    this.failures += 1;
    this.retry = setTimeout(() => this.connect(), delay);
  }

  /** One thing at a time, so that a pull never races an edit of the same list. */
  private wake(): void {
    if (this.work || !this.isAdmitted) return;
    const edit = this.options.library.nextToSend();
    if (edit) this.work = this.finish(this.send(edit));
    else if (this.unseenRevisions) this.work = this.finish(this.pull(this.unseenRevisions));
  }

  private async finish(step: Promise<void>): Promise<void> {
    try {
      await step;
      this.failures = 0;
    } catch {
      this.reconnectLater();
    }
    this.work = undefined;
    this.wake();
  }

  private async send(edit: Edit): Promise<void> {
    const { client, library, deviceId, onProblem } = this.options;
    let copy = library.state.copies.get(edit.listId);
    try {
      copy = await sendEdit(client, deviceId, edit, copy);
    } catch (error) {
      const isRefusal =
        error instanceof Refusal || isDenied(error) || errorCode(error) === 'invalid-argument';
      if (!isRefusal) throw error;
      // A session that has ended is denied everything. Its edits must wait for the next sign-in.
      await confirmMembership(client);
      onProblem(`Not saved: ${describeEdit(edit, copy)}. ${describeError(error)}`);
    }
    await this.onDevice(library.accept(edit.listId, copy, edit));
  }

  private async pull(revisions: Map<ListId, number>): Promise<void> {
    const { client, library } = this.options;
    const { copies } = library.state;
    this.unseenRevisions = undefined;

    // A snapshot can be older than this phone's last edit, so it only says which lists to ask about.
    const newer = [...revisions].filter(
      ([listId, revision]) => revision > (copies.get(listId)?.revision ?? 0),
    );
    const missing = [...copies].filter(([listId]) => !revisions.has(listId));
    for (const some of chunk([...newer, ...missing], PULLS_AT_ONCE)) {
      const pulls = some.map(async ([listId]) => {
        const list = await pullList(client, listId, copies.get(listId));
        await this.onDevice(library.accept(listId, list));
      });
      await Promise.all(pulls).finally(() => Promise.allSettled(pulls));
    }
    await this.onDevice(library.markSynced());
    this.options.afterPull().catch(() => this.reconnectLater());
  }

  /** The server has the data, so a failed write to the device is told and syncing goes on. */
  private onDevice(write: Promise<void>): Promise<void> {
    return write.catch(() => this.options.onProblem(DEVICE_WRITE_FAILED));
  }
}

import DataLoader from 'dataloader';

import type { QueryName } from '@/hooks/queryNames';

import { Store } from './Store';

/** Null for an id that the server does not have. */
export type Known<Item> = ReadonlyMap<string, Item | null>;

/** Things of one kind by id. The ids that a screen's rows ask for are fetched together. */
export class Lookup<Item> extends Store<Known<Item>> {
  /** Tells a listener which items have just arrived. */
  lastPutIds: string[] = [];
  private readonly loader = new DataLoader((ids: readonly string[]) => this.fetch(ids));

  constructor(
    readonly name: QueryName,
    private readonly fetchMany: (ids: readonly string[]) => Promise<(Item | null)[]>,
  ) {
    super(new Map());
  }

  put(items: [id: string, item: Item | null][]): void {
    const known = new Map(this.state);
    for (const [id, item] of items) known.set(id, item);
    this.lastPutIds = items.map(([id]) => id);
    this.setState(known);
  }

  /** Whatever shows these will ask for them again. */
  forget(ids: string[]): void {
    this.setState(new Map([...this.state].filter(([id]) => !ids.includes(id))));
  }

  /** Asks the server, whether or not the item is known, unless it is being asked already. */
  load(id: string): Promise<Item | null> {
    return this.loader.load(id).finally(() => this.loader.clear(id));
  }

  async loadMissing(ids: Iterable<string>): Promise<void> {
    const missing = [...ids].filter((id) => !this.state.has(id));
    await Promise.all(missing.map((id) => this.load(id)));
  }

  private async fetch(ids: readonly string[]): Promise<(Item | null)[]> {
    const before = this.state;
    const items = await this.fetchMany(ids);
    const fetched = ids.map((id, index): [string, Item | null] => [id, items[index] ?? null]);
    // What was put here while the request was out is newer than its reply.
    this.put(fetched.filter(([id]) => this.state.get(id) === before.get(id)));
    return items;
  }
}

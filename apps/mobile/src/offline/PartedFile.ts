import times from 'lodash/times';

import { hashOf } from '@/state/hashOf';

import type { DeviceStore } from './DeviceStore';

const PARTS = 64;

/** Many small items on the device. Android reads at most 2 MB a key, so they are spread over parts. */
export class PartedFile<Item> {
  private readonly parts = times(PARTS, () => new Map<string, Item>());
  private readonly unsaved = new Set<number>();

  constructor(
    private readonly device: DeviceStore,
    private readonly name: string,
    private readonly idOf: (item: Item) => string,
  ) {}

  /** An item that is no longer wanted leaves the device when its part is next written. */
  async load(isWanted: (item: Item) => boolean = () => true): Promise<Item[]> {
    const items = (await this.device.readAll<Item[]>(`${this.name}/`)).flat().filter(isWanted);
    for (const item of items) this.put(item);
    this.unsaved.clear();
    return items;
  }

  ids(): string[] {
    return this.parts.flatMap((part) => [...part.keys()]);
  }

  get(id: string): Item | undefined {
    return this.parts[partOf(id)]?.get(id);
  }

  put(item: Item): void {
    const id = this.idOf(item);
    this.parts[partOf(id)]?.set(id, item);
    this.unsaved.add(partOf(id));
  }

  remove(id: string): void {
    this.parts[partOf(id)]?.delete(id);
    this.unsaved.add(partOf(id));
  }

  /** Writes the parts that have changed. If that fails, the next save writes them. */
  async save(): Promise<void> {
    const changed = [...this.unsaved];
    const contents = changed.map((part) => [
      `${this.name}/${part}`,
      [...(this.parts[part]?.values() ?? [])],
    ]);
    this.unsaved.clear();
    try {
      await this.device.write(Object.fromEntries(contents));
    } catch (error) {
      for (const part of changed) this.unsaved.add(part);
      throw error;
    }
  }
}

function partOf(id: string): number {
  return hashOf(id) % PARTS;
}

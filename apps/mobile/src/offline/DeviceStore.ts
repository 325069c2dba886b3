import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

export type Storage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

export const DEVICE_WRITE_FAILED = 'Could not save to this phone. Is its storage full?';

const ACCOUNTS = 'cratefold/accounts/';

/** Part of every key, so that a later format can find and migrate what this one stored. */
const FORMAT = 'v1';

export async function accountsStoredIn(storage: Storage): Promise<string[]> {
  const keys = await keysUnder(storage, ACCOUNTS);
  return [...new Set(keys.flatMap((key) => key.slice(ACCOUNTS.length).split('/', 1)))];
}

async function keysUnder(storage: Storage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** What one account keeps on this phone, as JSON by name. Writes happen in the order asked for. */
export class DeviceStore {
  private readonly prefix: string;
  private lastWrite: Promise<unknown> = Promise.resolve();
  private isWiped = false;

  constructor(
    private readonly storage: Storage,
    readonly uid: string,
  ) {
    this.prefix = `${ACCOUNTS}${uid}/${FORMAT}/`;
  }

  /** Every value whose name starts with this. */
  async readAll<Value>(start: string): Promise<Value[]> {
    await this.lastWrite;
    const keys = await keysUnder(this.storage, this.prefix + start);
    const stored = keys.length > 0 ? await this.storage.multiGet(keys) : [];
    return stored.flatMap(([, json]): Value[] => (json ? [JSON.parse(json)] : []));
  }

  write(values: Record<string, unknown>): Promise<void> {
    return this.inTurn(Object.keys(values), (names) =>
      this.storage.multiSet(
        names.map((name) => [this.prefix + name, JSON.stringify(values[name])]),
      ),
    );
  }

  remove(names: string[]): Promise<void> {
    return this.inTurn(names, () =>
      this.storage.multiRemove(names.map((name) => this.prefix + name)),
    );
  }

  /** Removes all of the account's data, in any format. Work that is still under way writes no more. */
  async wipe(): Promise<void> {
    this.isWiped = true;
    await this.lastWrite;
    const keys = await keysUnder(this.storage, `${ACCOUNTS}${this.uid}/`);
    if (keys.length > 0) await this.storage.multiRemove(keys);
  }

  // AsyncStorage throws when given no keys.
  private inTurn(names: string[], change: (names: string[]) => Promise<void>): Promise<void> {
    const done = this.lastWrite.then(() =>
      this.isWiped || names.length === 0 ? undefined : change(names),
    );
    this.lastWrite = done.catch(() => undefined);
    return done;
  }
}

import { pullOwnIds, type OwnIds, type OwnIdsName, type UserClient } from '@cratefold/api';

import { Store } from '@/state/Store';

import type { DeviceStore } from './DeviceStore';
import { PartedFile } from './PartedFile';

interface OfflineIdsOptions {
  client: UserClient;
  device: DeviceStore;
  onFailedWrite: () => void;
}

/** The phone's copy of a member's `OwnIds`. It is undefined until the first pull. */
export class OfflineIds extends Store<OwnIds | undefined> {
  private readonly file: PartedFile<string>;
  /** What the member did while a pull was out is newer than its reply. */
  private readonly changedMeanwhile = new Map<string, boolean>();
  private pulling?: Promise<OwnIds>;

  constructor(
    private readonly name: OwnIdsName,
    private readonly options: OfflineIdsOptions,
  ) {
    super(undefined);
    this.file = new PartedFile(options.device, `${name}/ids`, (id) => id);
  }

  async load(): Promise<void> {
    const ids = new Set(await this.file.load());
    const [newestAt] = await this.options.device.readAll<number>(`${this.name}/newestAt`);
    if (newestAt !== undefined) this.setState({ ids, newestAt });
  }

  pull(): Promise<OwnIds> {
    if (this.pulling) return this.pulling;
    this.changedMeanwhile.clear();
    this.pulling = pullOwnIds(this.options.client, this.name, this.state)
      .then((pulled) => this.keep(pulled))
      .finally(() => (this.pulling = undefined));
    return this.pulling;
  }

  /** Call once the server has taken the change. */
  mark(id: string, isIn: boolean): void {
    this.changedMeanwhile.set(id, isIn);
    if (this.state) this.keep(this.state);
  }

  private keep({ ids: base, newestAt }: OwnIds): OwnIds {
    const ids = new Set(base);
    for (const [id, isIn] of this.changedMeanwhile) {
      if (isIn) ids.add(id);
      else ids.delete(id);
    }

    const before = new Set(this.file.ids());
    for (const id of ids) if (!before.has(id)) this.file.put(id);
    for (const id of before) if (!ids.has(id)) this.file.remove(id);
    this.save(newestAt).catch(this.options.onFailedWrite);

    this.setState({ ids, newestAt });
    return { ids, newestAt };
  }

  /** The time goes last. If the app dies before that, the copy looks old and is pulled again. */
  private async save(newestAt: number): Promise<void> {
    await this.file.save();
    await this.options.device.write({ [`${this.name}/newestAt`]: newestAt });
  }
}

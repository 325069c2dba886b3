import { randomUUID } from 'node:crypto';

import { getAlbums } from '@cratefold/api';
import { summaryOf } from '@cratefold/contracts';

import { DeviceStore } from '@/offline/DeviceStore';
import { openOffline } from '@/offline/openOffline';
import { Lookup } from '@/state/Lookup';

import { signInAgain, type TestMember } from '../support/clients';
import { openConnection } from '../support/connection';
import { eventually } from '../support/eventually';

/** AsyncStorage's own mock is one store for all, and these tests have several phones. */
class MemoryStorage {
  values = new Map<string, string>();
  isFull = false;

  getAllKeys = async () => [...this.values.keys()];
  multiGet = async (keys) => keys.map((key) => [key, this.values.get(key)]);
  multiRemove = async (keys) => keys.forEach((key) => this.values.delete(key));
  multiSet = async (pairs) => {
    if (this.isFull) throw new Error('database or disk is full');
    for (const [key, value] of pairs) this.values.set(key, value);
  };
}

const running = new Set<Device>();

afterEach(() => Promise.all([...running].map((device) => device.goOffline())));

/** The offline mechanism on one phone, without its screens. It starts offline. */
export class Device {
  storage = new MemoryStorage();
  problems: string[] = [];

  static async of(member: TestMember, { now = Date.now, ports = undefined } = {}) {
    const connection = await openConnection(ports);
    const device = Object.assign(new Device(), {
      now,
      connection,
      client: await signInAgain(member, connection.ports),
    });
    await device.restart();
    return device;
  }

  /** As if the app were killed and opened again with no signal. */
  async restart() {
    await this.goOffline();
    const { client, now } = this;
    this.albums = new Lookup('albums', async (ids) =>
      (await getAlbums(client, ids)).map((album) => album && summaryOf(album)),
    );
    this.offline = await openOffline({
      client,
      now,
      albums: this.albums,
      device: new DeviceStore(this.storage, client.uid),
      newId: randomUUID,
      onProblem: (problem) => this.problems.push(problem),
    });
  }

  get state() {
    return this.offline.library.state;
  }

  idsIn(listId: string) {
    return this.state.lists.get(listId)?.entries.map((entry) => entry.id);
  }

  edit(listId: string, action) {
    return this.offline.library.edit(listId, action);
  }

  goOnline() {
    running.add(this);
    this.offline.connect();
  }

  goOffline() {
    running.delete(this);
    return this.offline?.disconnect();
  }

  async sync() {
    this.goOnline();
    await this.untilSent();
  }

  untilSent() {
    return eventually(() => expect(this.state.hasSynced && this.state.pending.length).toBe(0));
  }
}

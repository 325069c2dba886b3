import { isAccountGone } from '@cratefold/api';
import type { Profile } from '@cratefold/contracts';
import { Image } from 'expo-image';

import { accountsStoredIn, DeviceStore, type Storage } from '@/offline/DeviceStore';
import type { Services } from '@/services/services';

/** Stored only while its member is signed in, so it also says who that is. */
const PROFILE = 'profile';

/** Whose data is on this phone, and when it goes. */
export class AccountsOnPhone {
  constructor(
    private readonly storage: Storage,
    private readonly services: Pick<Services, 'client' | 'files'>,
  ) {}

  deviceFor(uid: string): DeviceStore {
    return new DeviceStore(this.storage, uid);
  }

  async lastSignedIn(): Promise<Profile | undefined> {
    const uids = await accountsStoredIn(this.storage);
    const profiles = await Promise.all(
      uids.map((uid) => this.deviceFor(uid).readAll<Profile>(PROFILE)),
    );
    return profiles.flat()[0];
  }

  rememberSignedIn(device: DeviceStore, profile: Profile): Promise<void> {
    return device.write({ [PROFILE]: profile });
  }

  /** Their lists and waiting edits stay, out of sight, for when they sign in again. */
  rememberSignedOut(device: DeviceStore): Promise<void> {
    return device.remove([PROFILE]);
  }

  async wipe(device: DeviceStore): Promise<void> {
    this.services.files.removeAll();
    await Promise.all([device.wipe(), Image.clearDiskCache(), Image.clearMemoryCache()]);
  }

  /** Wipes each signed-out account that the server confirms is deleted. No answer wipes nothing. */
  async wipeDeleted(signedInUid: string | undefined): Promise<void> {
    for (const uid of await accountsStoredIn(this.storage)) {
      if (uid === signedInUid) continue;
      const isGone = await isAccountGone(this.services.client, uid).catch(() => false);
      if (isGone) await this.wipe(this.deviceFor(uid));
    }
  }
}

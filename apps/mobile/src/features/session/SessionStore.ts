import {
  claimHandle,
  deleteAccount,
  isAccountGone,
  setConnected,
  signOut,
  watchSignedInUid,
  watchStanding,
  type Client,
  type Standing,
  type Unsubscribe,
} from '@cratefold/api';
import type { Profile } from '@cratefold/contracts';

import type { DeviceStore } from '@/offline/DeviceStore';
import { tellOfFailedWrite } from '@/offline/tellOfFailedWrite';
import { watchConnection } from '@/services/connection';
import { deviceLanguage } from '@/services/locale';
import { Store } from '@/state/Store';

import type { AccountsOnPhone } from './AccountsOnPhone';

export type Session =
  | { stage: 'starting' | 'signedOut' | 'farewell'; device?: undefined }
  | { stage: 'connecting' | 'needsHandle' | 'deleting'; device: DeviceStore }
  | { stage: 'member'; profile: Profile; device: DeviceStore };

const RETRY_MS = 5000;

/** Who is using the app, from the first launch to the farewell. */
export class SessionStore extends Store<Session> {
  private device?: DeviceStore;
  private stopWatching?: Unsubscribe;

  constructor(
    private readonly client: Client,
    private readonly phone: AccountsOnPhone,
  ) {
    super({ stage: 'starting' });
  }

  start(): Unsubscribe {
    const stopAuth = this.resume().then(() =>
      watchSignedInUid(this.client, (uid) => this.onSignedInAs(uid)),
    );
    const stopConnection = watchConnection((isOnline) => {
      void setConnected(this.client, isOnline);
      if (isOnline && this.state.stage !== 'starting') this.wipeDeletedAccounts();
    });
    return () => {
      stopConnection();
      this.stopWatching?.();
      void stopAuth.then((stop) => stop());
    };
  }

  /** The profile is not watched meanwhile, so that a "no profile" cannot cross with its creation. */
  async claimHandle(handle: string): Promise<void> {
    const { device } = this;
    this.stopWatching?.();
    try {
      await claimHandle(this.client, { handle, language: deviceLanguage() });
    } finally {
      if (device && device === this.device) this.watch(device);
    }
  }

  /** Also removes the account's data from this phone, waiting edits included. */
  signOut(): Promise<void> {
    return this.leave('signedOut');
  }

  /** Rejects, with the session kept, unless the account is gone afterwards. */
  async deleteAccount(handle: string): Promise<void> {
    const { device } = this;
    if (!device) return;
    try {
      await deleteAccount(this.client, handle);
    } catch (error) {
      // It may be only the reply that was lost.
      if (!(await isAccountGone(this.client, device.uid).catch(() => false))) throw error;
    }
    if (this.device === device) await this.leave('farewell');
  }

  dismissFarewell(): void {
    this.setState({ stage: 'signedOut' });
  }

  /** On a weak signal Firebase can take a minute to say who is signed in, so the app does not wait. */
  private async resume(): Promise<void> {
    const profile = await this.phone.lastSignedIn().catch(() => undefined);
    if (!profile) return;
    this.device = this.phone.deviceFor(profile.id);
    this.setState({ stage: 'member', profile, device: this.device });
  }

  private onSignedInAs(uid: string | null): void {
    this.stopWatching?.();
    if (uid !== this.device?.uid) {
      if (this.device) this.phone.rememberSignedOut(this.device).catch(tellOfFailedWrite);
      this.device = uid ? this.phone.deviceFor(uid) : undefined;
      if (this.device) this.setState({ stage: 'connecting', device: this.device });
      else if (this.state.stage !== 'farewell') this.setState({ stage: 'signedOut' });
    }
    if (this.device) this.watch(this.device);
    this.wipeDeletedAccounts();
  }

  private watch(device: DeviceStore): void {
    this.stopWatching = watchStanding(
      { ...this.client, uid: device.uid },
      {
        next: (standing) => this.onStanding(device, standing).catch(tellOfFailedWrite),
        error: () => {
          this.stopWatching?.();
          const retry = setTimeout(() => this.watch(device), RETRY_MS);
          this.stopWatching = () => clearTimeout(retry);
        },
      },
    );
  }

  private async onStanding(device: DeviceStore, standing: Standing): Promise<void> {
    switch (standing.is) {
      case 'member':
        this.setState({ stage: 'member', profile: standing.profile, device });
        return this.phone.rememberSignedIn(device, standing.profile);
      case 'withoutHandle':
        return this.setState({ stage: 'needsHandle', device });
      case 'beingDeleted':
        this.setState({ stage: 'deleting', device });
        return this.phone.rememberSignedOut(device);
      case 'deleted':
        return this.leave('farewell');
      case 'shutOut':
        return signOut(this.client);
    }
  }

  private async leave(stage: 'signedOut' | 'farewell'): Promise<void> {
    const { device } = this;
    this.stopWatching?.();
    this.device = undefined;
    this.setState({ stage });
    await Promise.all([
      device && this.phone.wipe(device).catch(tellOfFailedWrite),
      signOut(this.client),
    ]);
  }

  private wipeDeletedAccounts(): void {
    this.phone.wipeDeleted(this.device?.uid).catch(tellOfFailedWrite);
  }
}

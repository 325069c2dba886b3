import type { AccountExport, ClaimHandleInput } from '@cratefold/contracts';

import type { Client } from '../client';
import { call } from '../shared/call';

export function claimHandle(client: Client, input: ClaimHandleInput): Promise<{ handle: string }> {
  return call(client, 'claimHandle', input);
}

export function exportAccount(client: Client): Promise<AccountExport> {
  return call(client, 'exportAccount', {}, 'long');
}

export function deleteAccount(client: Client, handle: string): Promise<{ deleted: true }> {
  return call(client, 'deleteAccount', { handle }, 'long');
}

export async function isAccountGone(client: Client, uid: string): Promise<boolean> {
  const { isGone } = await call<{ isGone: boolean }>(client, 'accountStatus', { uid });
  return isGone;
}

import { Unreachable } from '@cratefold/api';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

// React Query's `onlineManager` is the one place where the app keeps whether it is online.

export function followTheNetwork(): void {
  // Otherwise NetInfo polls an address of Google's.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
}

export function isOnline(): boolean {
  return onlineManager.isOnline();
}

export function requireConnection(): void {
  if (!isOnline()) throw new Unreachable();
}

/** Tells the listener now, and again at each change. */
export function watchConnection(listener: (isOnline: boolean) => void): () => void {
  listener(isOnline());
  return onlineManager.subscribe(listener);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, isOnline);
}

import { useSyncExternalStore } from 'react';

/** State that lives outside React. It is replaced and never mutated. */
export class Store<State> {
  private readonly listeners = new Set<() => void>();

  constructor(private current: State) {}

  get state(): State {
    return this.current;
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  protected setState(state: State): void {
    this.current = state;
    for (const listener of this.listeners) listener();
  }
}

/** `select` must give a part of the state, not something new made from it. */
export function useStore<State, Part>(store: Store<State>, select: (state: State) => Part): Part {
  return useSyncExternalStore(store.subscribe, () => select(store.state));
}

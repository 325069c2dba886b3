/** Something from the server. A React Query result fits. */
export interface Remote<Data> {
  /** Undefined until it has arrived. */
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

export interface RemoteList<Item> extends Remote<Item[]> {
  /** Null when all of it is in. */
  loadMore: (() => void) | null;
}

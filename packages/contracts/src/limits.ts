/** Every size and rate limit. `firestore.rules` repeats some, and its tests read them from here. */
export const LIMITS = {
  handleMin: 3,
  handleMax: 20,
  passwordMin: 8,
  email: 254,
  displayName: 40,
  bio: 300,
  favouriteAlbums: 4,

  reviewBody: 5000,
  reportReason: 500,
  pageSize: 20,
  searchQuery: 200,

  collectionName: 60,
  collectionDescription: 1000,
  collectionAlbums: 2000,
  albumNote: 500,
  queueAlbums: 2000,
  shelfItems: 5000,
  pressingNotes: 500,

  price: 100_000,
  saleReportsPerAlbum: 5,

  title: 200,
  tracks: 200,
  earliestYear: 1900,

  photoBytes: 5 * 1024 * 1024,
  photoPixels: 25_000_000,
  photoEdge: 1200,

  signInCodeMinutes: 15,
  openSignInCodesPerAddress: 3,
  openSignInCodesPerNetwork: 30,
} as const;

/** How often one member may do each costly thing in a UTC day. */
export const DAILY_LIMITS = { albums: 20, photos: 50, reports: 50, translations: 200 } as const;

export type LimitedAction = keyof typeof DAILY_LIMITS;

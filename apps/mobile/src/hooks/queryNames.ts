/** The first part of every query key. Features refresh each other's queries by these names. */
export type QueryName =
  // A `Lookup` each
  | 'albums'
  | 'artists'
  | 'estimates'
  | 'myLogs'
  | 'people'
  // From the server
  | 'albumReviews'
  | 'discography'
  | 'discover'
  | 'followees'
  | 'follows'
  | 'heard'
  | 'isFollowingArtist'
  | 'like'
  | 'listening'
  | 'preferences'
  | 'reviewEditor'
  | 'saleReports'
  | 'search'
  | 'tracks'
  // From the phone
  | 'cameraAccess'
  | 'lastKnown'
  | 'member'
  | 'photoAccess';

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: readonly [QueryName, ...unknown[]];
  }
}

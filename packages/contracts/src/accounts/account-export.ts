export const EXPORT_VERSION = 1;

export type ExportedRecord = Record<string, unknown>;

/** The format is described in docs/privacy.md. */
export interface AccountExport {
  format: 'cratefold-export';
  version: typeof EXPORT_VERSION;
  exportedAt: string;
  email: string | null;
  profile: ExportedRecord;
  settings: ExportedRecord[];
  logs: ExportedRecord[];
  reviews: ExportedRecord[];
  likes: ExportedRecord[];
  collections: ExportedRecord[];
  queue: ExportedRecord[];
  shelf: ExportedRecord[];
  saleReports: ExportedRecord[];
  following: ExportedRecord[];
  followedArtists: ExportedRecord[];
  reports: ExportedRecord[];
  addedAlbums: ExportedRecord[];
  photos: ExportedRecord[];
}

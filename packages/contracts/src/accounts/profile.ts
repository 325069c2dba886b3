import { array, type InferType } from 'yup';

import { fields, id, textUpTo } from '../input';
import { LIMITS } from '../limits';

export const ROLES = ['user', 'moderator'] as const;
export type Role = (typeof ROLES)[number];

export interface Profile {
  id: string;
  handle: string;
  displayName: string;
  bio: string;
  avatarKey: string | null;
  bannerKey: string | null;
  favouriteAlbumIds: string[];
  role: Role;
  language: string;
  logCount: number;
  reviewCount: number;
  followerCount: number;
  followingCount: number;
  followedArtistCount: number;
}

export const profileInput = fields({
  displayName: textUpTo(LIMITS.displayName).required('Enter a name'),
  bio: textUpTo(LIMITS.bio),
  favouriteAlbumIds: array(id()).defined().max(LIMITS.favouriteAlbums),
});
export type ProfileInput = InferType<typeof profileInput>;

import { boolean, number, type InferType } from 'yup';

import { pastDay, type Day } from '../days';
import { fields, id, textUpTo } from '../input';
import { LIMITS } from '../limits';
import { languageSchema } from './language';
import { RATINGS } from './rating';

export interface Log {
  userId: string;
  albumId: string;
  rating: number | null;
  listenedOn: Day;
}

/** A member reviews an album once, so these two ids name a review. */
export interface ReviewId {
  authorId: string;
  albumId: string;
}

export interface Review {
  userId: string;
  albumId: string;
  /** The log's rating, repeated so that reviews can be filtered by it. */
  rating: number | null;
  body: string;
  language: string;
  spoilerFree: boolean;
  likeCount: number;
  hidden: boolean;
  createdAt: number;
  updatedAt: number;
}

/** The review editor's form. With an empty body it is a log alone. */
export const reviewInput = fields({
  rating: number().oneOf(RATINGS).nullable().defined(),
  listenedOn: pastDay(),
  body: textUpTo(LIMITS.reviewBody),
  language: languageSchema,
  spoilerFree: boolean().defined(),
});
export type ReviewInput = InferType<typeof reviewInput>;

export interface ReviewFilter {
  rating: number | null;
  language: string | null;
  friendsOnly: boolean;
  sort: 'newest' | 'mostLiked';
}

export const ALL_REVIEWS: ReviewFilter = {
  rating: null,
  language: null,
  friendsOnly: false,
  sort: 'newest',
};

export const translateInput = fields({ authorId: id(), albumId: id(), language: languageSchema });
export type TranslateInput = InferType<typeof translateInput>;

export const TRANSLATION_UNAVAILABLE = 'Translation unavailable';

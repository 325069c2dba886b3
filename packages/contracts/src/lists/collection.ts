import { boolean, type ObjectSchema } from 'yup';

import { fields, text, textUpTo } from '../input';
import { LIMITS } from '../limits';

export type CollectionDetails = {
  name: string;
  description: string;
  isPublic: boolean;
  isRanked: boolean;
};

export const NEW_COLLECTION: CollectionDetails = {
  name: '',
  description: '',
  isPublic: false,
  isRanked: false,
};

/** A collection without its items: enough to draw its row. */
export interface Collection extends CollectionDetails {
  id: string;
  userId: string;
  size: number;
  /** The albums of its cover mosaic. */
  firstIds: string[];
  updatedAt: number;
}

const NAME_LENGTH = `1–${LIMITS.collectionName} characters`;
const name = text().required(NAME_LENGTH).max(LIMITS.collectionName, NAME_LENGTH);

export const collectionInput = fields({
  name,
  description: textUpTo(LIMITS.collectionDescription),
  isPublic: boolean().defined(),
  isRanked: boolean().defined(),
});

export const collectionNameInput = fields({ name });

export function positionInput(size: number): ObjectSchema<{ position: string }> {
  const isInList = (typed: string): boolean =>
    /^\d+$/.test(typed) && Number(typed) >= 1 && Number(typed) <= size;
  return fields({ position: text().test('inList', `A whole number from 1 to ${size}`, isInList) });
}

export const albumNoteInput = fields({ note: textUpTo(LIMITS.albumNote) });

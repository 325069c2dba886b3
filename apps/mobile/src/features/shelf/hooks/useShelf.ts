import {
  CONDITION_NAMES,
  FORMAT_NAMES,
  SHELF,
  type Entry,
  type OwnedItemFields,
} from '@cratefold/contracts';

import { useEntries } from '@/member';

export type OwnedItem = Entry & OwnedItemFields;

/** Oldest first. The rules let no entry onto the shelf without an owned item's fields. */
export function useShelf(): OwnedItem[] {
  return useEntries(SHELF) as OwnedItem[];
}

/** "Vinyl · Near Mint". */
export function describeCopy({ format, condition }: OwnedItemFields): string {
  return `${FORMAT_NAMES[format]} · ${CONDITION_NAMES[condition]}`;
}

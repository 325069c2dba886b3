import { boolean, type InferType } from 'yup';

import { choice, fields, id, text, textUpTo } from '../input';
import { LIMITS } from '../limits';
import { ALBUM_TYPES } from './album';
import { optionalBarcode } from './barcode';
import { parseTracklist } from './tracklist-lines';

function isReleaseYear(year: string): boolean {
  const nextYear = new Date().getFullYear() + 1;
  return /^\d{4}$/.test(year) && Number(year) >= LIMITS.earliestYear && Number(year) <= nextYear;
}

export const manualAlbumInput = fields({
  title: textUpTo(LIMITS.title).required('Enter the title'),
  artist: textUpTo(LIMITS.title).required('Enter the artist'),
  type: choice(ALBUM_TYPES),
  year: text()
    .default('')
    .test(
      'year',
      `A year from ${LIMITS.earliestYear} to next year`,
      (year) => year === '' || isReleaseYear(year),
    ),
  barcode: optionalBarcode.default(''),
  tracklist: textUpTo(LIMITS.tracks * LIMITS.title)
    .default('')
    .test(
      'count',
      `At most ${LIMITS.tracks} tracks`,
      (lines) => parseTracklist(lines).length <= LIMITS.tracks,
    )
    .test('titles', `One track a line, of at most ${LIMITS.title} characters`, (lines) =>
      parseTracklist(lines).every((track) => track.title.length <= LIMITS.title),
    ),
  coverKey: id().nullable().default(null),
  /** The same for each try of one form, so that a try after a lost reply adds no second album. */
  requestId: id().nullable().default(null),
  /** The member has seen the album of the same title and artist, and says that this is another. */
  allowNamesake: boolean().typeError('${path} must be true or false').default(false),
});
export type ManualAlbumInput = InferType<typeof manualAlbumInput>;

export interface ManualAlbumResult {
  outcome: 'added' | 'knownBarcode' | 'namesake';
  /** The new album, or the existing one that stopped it. */
  albumId: string;
}

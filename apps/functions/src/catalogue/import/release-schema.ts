import { id } from '@cratefold/contracts';
import { array, number, object, string, type InferType } from 'yup';

const optionalText = string().nullable();

/** Unknown parts are left off, or written as `??`. */
const partialDate = optionalText.matches(
  /^([\d?]{4}(-[\d?]{2}){0,2})?$/,
  '${path} is not YYYY, YYYY-MM or YYYY-MM-DD',
);

const credits = array(
  object({
    name: optionalText,
    joinphrase: optionalText,
    artist: object({ id: id(), name: string().required() }).required(),
  }).required(),
).nullable();

const genres = array(object({ name: string().required(), count: number() }).required()).nullable();

const track = object({
  title: optionalText,
  length: number().nullable(),
  recording: object({ id: optionalText, title: optionalText, length: number().nullable() })
    .nullable()
    .optional(),
}).required();

/** The parts of a MusicBrainz release that Cratefold reads. */
export const releaseSchema = object({
  id: id(),
  title: string().required(),
  status: optionalText,
  date: partialDate,
  barcode: optionalText,
  genres,
  'artist-credit': credits,
  'label-info': array(
    object({ label: object({ name: optionalText }).nullable().optional() }).required(),
  ).nullable(),
  'release-group': object({
    id: id(),
    title: optionalText,
    'primary-type': optionalText,
    'first-release-date': partialDate,
    'artist-credit': credits,
    genres,
  })
    .nullable()
    .optional(),
  media: array(object({ tracks: array(track).nullable() }).required()).nullable(),
}).required();

export type Release = InferType<typeof releaseSchema>;

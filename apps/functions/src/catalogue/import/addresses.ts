import { fields, id, text } from '@cratefold/contracts';

import { linesOf } from './json-lines';
import { parseLine } from './parse-line';

/** Where the pictures and sounds are that MusicBrainz does not have. */
export interface Addresses {
  /** Has `{id}` in place of the release group's id. */
  coverTemplate?: string;
  /** Track previews by recording id, and artist photos by artist id. */
  bySourceId?: Map<string, string>;
}

const addressLine = fields({
  sourceId: id(),
  url: text().matches(/^https?:\/\/\S+$/, 'url is not a web address'),
});

export async function readAddressFile(file: string): Promise<Map<string, string>> {
  const addresses = new Map<string, string>();
  for await (const line of linesOf(file)) {
    const parsed = parseLine(line.text, addressLine);
    if ('problem' in parsed) throw new Error(`${file}, line ${line.number}: ${parsed.problem}`);
    addresses.set(parsed.value.sourceId, parsed.value.url);
  }
  return addresses;
}

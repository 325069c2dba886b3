import { createReadStream } from 'node:fs';
import { PassThrough, pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';

import split from 'split2';

export interface Line {
  number: number;
  text: string;
}

/** Far above the 9 MB of MusicBrainz's longest release, and far below running out of memory. */
const LONGEST_LINE = 64_000_000;

const LINE_END = /\r?\n|\r(?=[^\n])/;

/** The lines of a plain or `.gz` file that are not blank, one at a time. */
export async function* linesOf(file: string): AsyncGenerator<Line> {
  const lines: AsyncIterable<string> = pipeline(
    createReadStream(file),
    /\.gz$/i.test(file) ? createGunzip() : new PassThrough(),
    split(LINE_END, { maxLength: LONGEST_LINE }),
    // A failure also ends the loop below with its error.
    () => undefined,
  );
  let number = 0;
  for await (const line of lines) {
    number += 1;
    const text = line.trim();
    if (text) yield { number, text };
  }
}

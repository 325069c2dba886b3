import type { Track } from './album';

/** `3:45`, `(3:45)` or `- 1:02:03` at the end of a line. */
const DURATION = /(?: [-–—])? [([]?((?:\d{1,2}:)?\d{1,2}:[0-5]\d)[)\]]?$/;

/** `1.`, `2)`, `A1.` or `01 -`: a number whatever the other lines look like. */
const PUNCTUATED_NUMBER = /^[A-H]?\d{1,3}(?:[.):] |[.)](?=\D)| [-–—] )/i;

/** `A1` or `01`, which titles do not begin with. */
const SIDE_OR_PADDED_NUMBER = /^(?:[A-H]\d{1,2}|0\d) /;

const BARE_NUMBER = /^(\d{1,3}) /;

const SIDE_HEADING = /^(?:side [a-h1-9]|(?:disc|cd) ?\d+):?$/i;

/** Reads a tracklist as people paste it: numbered or not, with lengths or without. */
export function parseTracklist(pasted: string): Track[] {
  const lines = pasted
    .split(/[\r\n]+/)
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter((line) => line !== '' && !SIDE_HEADING.test(line));
  const hasBareNumbers = countsUpFromOne(lines);
  const unnumbered = lines.map((line) => withoutNumber(line, hasBareNumbers));

  return unnumbered.map((line, index) => ({
    position: index + 1,
    title: line.replace(DURATION, ''),
    durationS: secondsAtEndOf(line),
    previewUrl: null,
    sourceId: null,
  }));
}

/** "99 Problems" starts with a number too, so a bare one counts only when every line is in step. */
function countsUpFromOne(lines: string[]): boolean {
  const numbers = lines.map((line) => Number(BARE_NUMBER.exec(line)?.[1]));
  const isInStep = (number: number, index: number): boolean =>
    number === 1 || number - 1 === numbers[index - 1];
  return lines.length > 1 && numbers.every(isInStep);
}

function withoutNumber(line: string, hasBareNumbers: boolean): string {
  const forms = [PUNCTUATED_NUMBER, hasBareNumbers ? BARE_NUMBER : SIDE_OR_PADDED_NUMBER];
  const form = forms.find((candidate) => candidate.test(line));
  return form ? line.replace(form, '') : line;
}

function secondsAtEndOf(line: string): number | null {
  const clock = DURATION.exec(line)?.[1];
  return clock ? clock.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0) : null;
}

import deburr from 'lodash/deburr';

const APOSTROPHES = /['’‘ʼ`´]/g;
const MARKS = /\p{M}/gu;
const WORD = /[\p{L}\p{N}]+/gu;
/** Kana and Chinese characters, which are written without spaces. */
const UNSPACED_CHARACTER = /[\u3005\u3040-\u30ff\u3400-\u9fff\u{20000}-\u{323af}]/gu;
const LONGEST_PREFIX = 20;

/** Drops case and accents. `deburr` also spells out letters such as æ, ð and ß. */
function fold(text: string): string {
  const unaccented = text.normalize('NFKD').replace(MARKS, '').toLowerCase();
  return deburr(unaccented).replace(/ς/g, 'σ');
}

function lettersAndDigits(text: string): string[] {
  return fold(text).replace(UNSPACED_CHARACTER, ' $& ').match(WORD) ?? [];
}

/** The words of a title or a query. In a text of symbols alone, each symbol is a word. */
export function wordsOf(text: string): string[] {
  const words = lettersAndDigits(text.replace(APOSTROPHES, ''));
  return words.length > 0 ? words : [...fold(text).replace(/[\s\p{C}]/gu, '')];
}

/** Equal for two texts that search cannot tell apart, such as "AC/DC" and "acdc". */
export function nameKey(text: string): string {
  return wordsOf(text).join('');
}

/** Equal for two texts that have the same words, in any order. */
export function wordSetKey(text: string): string {
  return [...new Set(wordsOf(text))].sort().join(' ');
}

/** Every word that someone might type for this text: "Jay-Z" is also "jayz", "l'Eau" also "eau". */
function spellingsOf(text: string): string[] {
  const runTogether = text
    .replace(UNSPACED_CHARACTER, ' ')
    .split(/\s+/)
    .map((chunk) => lettersAndDigits(chunk).join(''));
  const splitAtApostrophes = lettersAndDigits(
    text.replace(APOSTROPHES, ' ').replace(/&/g, ' and '),
  );
  return [...wordsOf(text), ...runTogether, ...splitAtApostrophes];
}

function prefixesOf(word: string): string[] {
  const characters = [...word].slice(0, LONGEST_PREFIX);
  return characters.map((_, index) => characters.slice(0, index + 1).join(''));
}

/** The word beginnings under which these texts are found. */
export function indexTerms(...texts: string[]): Set<string> {
  return new Set(texts.flatMap(spellingsOf).flatMap(prefixesOf));
}

/** The terms that a match must have, all of them. */
export function queryTerms(query: string): string[] {
  return [...new Set(wordsOf(query).map((word) => [...word].slice(0, LONGEST_PREFIX).join('')))];
}

/** The index's rule, for lists that the phone filters itself. An empty query matches everything. */
export function matchesQuery(query: string, ...texts: string[]): boolean {
  const wanted = queryTerms(query);
  if (wanted.length === 0) return true;
  const spellings = texts.flatMap(spellingsOf);
  return wanted.every((term) => spellings.some((word) => word.startsWith(term)));
}

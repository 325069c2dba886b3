import * as fc from 'fast-check';

import { indexTerms, matchesQuery, nameKey, queryTerms } from '../terms';

it.each([
  ['word beginnings', 'abbey ro', 'Abbey Road'],
  ['any order and case', 'ROAD abbey', 'Abbey Road'],
  ['accents', 'bjork', 'Björk'],
  ['spelled-out letters', 'agaetis med strasse', 'Ágætis með Straße'],
  ['a left-out apostrophe', 'mamas gun', 'Mama’s Gun'],
  ['another kind of apostrophe', "mama's", 'Mama’s Gun'],
  ['the word after an apostrophe', 'amelie', 'd’Amélie'],
  ['a space for a hyphen', 'jay z', 'Jay‐Z'],
  ['left-out punctuation', 'rem acdc', 'R.E.M. AC/DC'],
  ['"and" for an ampersand', 'simon and garfunkel', 'Simon & Garfunkel'],
  ['Cyrillic case', 'земф', 'Земфира'],
  ['a Greek final sigma mid-word', 'ΚΟΣ', 'Κόσμος'],
  ['the middle of a Chinese title', '范特西', '依然范特西'],
  ['the middle of a Japanese title', 'キャンプ', '空中キャンプ'],
  ['the start of a Korean word', '소녀', '소녀시대'],
  ['full-width letters', 'ｂｌｕｅ', 'Blue'],
  ['a title of symbols', '()', '( )'],
])('matches %s', (_, query, title) => {
  expect(matchesQuery(query, title)).toBe(true);
});

it('does not match inside a word', () => {
  expect(matchesQuery('bey', 'Abbey Road')).toBe(false);
});

it('needs every word to match', () => {
  expect(matchesQuery('abbey lane', 'Abbey Road')).toBe(false);
});

it('gives names that search cannot tell apart one key', () => {
  expect(nameKey(' the  VELVET Underground & Nico!')).toBe(nameKey('The Velvet Underground Nico'));
});

it('finds any title by itself', () => {
  const titles = fc.string({ unit: 'grapheme' });
  const findsItself = (title) =>
    queryTerms(title).every((term) => indexTerms(title, 'Artist').has(term));
  fc.assert(fc.property(titles, findsItself), { seed: 1, numRuns: 500 });
});

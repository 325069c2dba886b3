import { filterItems, sortItems } from '../arrange';

const albums = new Map([
  ['a', { title: 'Vol. 10', artistName: 'The Beatles', releaseDate: null }],
  ['b', { title: 'Ágætis', artistName: 'Sigur Rós', releaseDate: '1999-06' }],
  ['c', { title: 'Vol. 2', artistName: 'Can', releaseDate: '1971' }],
]);
const logs = new Map([
  ['a', null],
  ['b', { rating: 3 }],
  ['c', { rating: 5 }],
]);
const entries = [
  { id: 'a', addedAt: 2 },
  { id: 'b', addedAt: 3 },
  { id: 'c', addedAt: 1 },
];

const sorted = (sort) => sortItems(entries, sort, { albums, logs });
const idsOf = (items) => items.map((item) => item.id).join('');

it('sorts titles without regard to accents, and numbers by size', () => {
  expect(idsOf(sorted('title'))).toBe('bca');
});

it('files "The Beatles" under B', () => {
  expect(idsOf(sorted('artist'))).toBe('acb');
});

it('puts an album without a year last', () => {
  expect(idsOf(sorted('year'))).toBe('cba');
});

it('puts the highest rating first and the unrated last', () => {
  expect(idsOf(sorted('rating'))).toBe('cba');
});

it('puts the latest addition first', () => {
  expect(idsOf(sorted('added'))).toBe('bac');
});

it('keeps each album’s stored place in a filtered view', () => {
  expect(filterItems(sorted('title'), 'vol can', albums)).toMatchObject([{ id: 'c', index: 2 }]);
});

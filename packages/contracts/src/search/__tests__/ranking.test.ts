import { rankResults } from '../ranking';

function ranked(query, titles) {
  const results = titles.map((title) => ({
    kind: 'album',
    id: title,
    title,
    subtitle: 'Blue Band',
  }));
  return rankResults(query, results).map((result) => result.title);
}

it('ranks the exact title, then its beginning, then its middle, then the artist', () => {
  expect(ranked('blue', ['Live', 'Kind of Blue', 'Blue Train', 'Blue'])).toEqual([
    'Blue',
    'Blue Train',
    'Kind of Blue',
    'Live',
  ]);
});

it('ranks a title typed in full beside its artist first', () => {
  expect(ranked('band one', ['Ones', 'One'])).toEqual(['One', 'Ones']);
});

it('ranks an exact handle first', () => {
  const people = [
    { kind: 'user', id: 'other', title: 'Sid', subtitle: '@side_bar' },
    { kind: 'user', id: 'wanted', title: 'A much longer name', subtitle: '@side_b' },
  ];
  expect(rankResults('@side_b', people)[0].id).toBe('wanted');
});

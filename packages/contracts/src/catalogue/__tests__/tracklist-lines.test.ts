import { parseTracklist } from '../tracklist-lines';

const titlesOf = (pasted) => parseTracklist(pasted).map((track) => track.title);

it.each([
  ['1. Title 3:45', 225],
  ['01 - Title (3:45)', 225],
  ['2) Title – 12:05', 725],
  ['3.\tTitle\t[1:02:03]', 3723],
  ['A1 Title', null],
  ['B2. Title', null],
  ['01 Title', null],
  ['Title', null],
])('reads "%s"', (line, durationS) => {
  expect(parseTracklist(line)).toMatchObject([{ position: 1, title: 'Title', durationS }]);
});

it.each(['1979', '99 Problems', '4:44', '3.14', 'A Day in the Life', '10:15 Saturday Night'])(
  'keeps the title "%s" whole',
  (title) => {
    expect(titlesOf(title)).toEqual([title]);
    expect(titlesOf(`7. ${title}`)).toEqual([title]);
    expect(titlesOf(`A1 ${title} 3:00`)).toEqual([title]);
  },
);

it('takes bare numbers off when every line counts up', () => {
  expect(titlesOf('1 Intro\n2 99 Problems\n3 Outro')).toEqual(['Intro', '99 Problems', 'Outro']);
});

it('leaves bare numbers on when they do not count up', () => {
  expect(titlesOf('15 Step\n99 Problems')).toEqual(['15 Step', '99 Problems']);
});

it('skips blank lines and side headings, whatever the line ends', () => {
  expect(parseTracklist('Side A\r\nOne\r\n\r\n  \rSide B:\nTwo\n')).toMatchObject([
    { position: 1, title: 'One' },
    { position: 2, title: 'Two' },
  ]);
});

import { buildStudent } from '../../test/builders';
import {
  compareRosterEntries,
  createRosterEntry,
  getIndexLetter,
  searchRoster,
  splitName,
} from './names';

function buildRoster(names: string[]) {
  return names.map(displayName =>
    createRosterEntry(buildStudent({ displayName })),
  );
}

function listNames(roster: ReturnType<typeof buildRoster>) {
  return roster.map(entry => entry.student.displayName);
}

describe('sorting', () => {
  it.each([
    ['ignores case and accents', ['eduardo', 'Émile', 'Erin']],
    ['puts a shorter first name first', ['Ana Zhang', 'Anabel Cruz']],
    ['ignores apostrophes', ['Dale', 'D’Andre', "D'Arcy", 'Dave']],
    [
      'files Ł and Ø under L and O',
      ['Lia', 'Łukasz', 'Lyra', 'Otto', 'Øyvind', 'Paul'],
    ],
    ['puts names outside A–Z last', ['Zoe', '2Pac', 'Иван', '田中']],
  ])('%s', (_title, expectedNames) => {
    const roster = buildRoster([...expectedNames].reverse());

    expect(listNames(roster.sort(compareRosterEntries))).toEqual(expectedNames);
  });

  it('orders two students with one name the same way from any starting order', () => {
    const roster = buildRoster(['Lucas Silva', 'Lucas Silva']);

    expect([...roster].reverse().sort(compareRosterEntries)).toEqual(roster);
  });
});

it.each([
  ['Émile', 'E'],
  ['Øyvind', 'O'],
  ['Łukasz', 'L'],
  ['Đặng', 'D'],
  ['İpek', 'I'],
  ['ʻIolana', 'I'],
  [' ana', 'A'],
  ['Иван', '#'],
  ['2Pac', '#'],
  ['🥋', '#'],
])('indexes %s under %s', (name, expectedLetter) => {
  expect(getIndexLetter(name)).toBe(expectedLetter);
});

describe('search', () => {
  const roster = buildRoster([
    "Sean O'Neil",
    'João Lima',
    'Anna-Lena Weiß',
    'Đặng Thị Hương',
    'Søren Łuczak',
    'Иван Петров',
    '田中太郎',
  ]);

  it.each([
    ['o’neil', "Sean O'Neil"],
    ['oneil', "Sean O'Neil"],
    ['neil', "Sean O'Neil"],
    ['joao', 'João Lima'],
    ['JOÃO'.normalize('NFD'), 'João Lima'],
    ['  lim   jo ', 'João Lima'],
    ['lena', 'Anna-Lena Weiß'],
    ['anna-l', 'Anna-Lena Weiß'],
    ['weiss', 'Anna-Lena Weiß'],
    ['dang huong', 'Đặng Thị Hương'],
    ['soren luc', 'Søren Łuczak'],
    ['ПЕТ', 'Иван Петров'],
    ['太郎', '田中太郎'],
  ])('for "%s" finds %s', (query, expectedName) => {
    expect(listNames(searchRoster(roster, query))).toEqual([expectedName]);
  });

  it('does not match the middle of a word', () => {
    expect(searchRoster(roster, 'ima')).toEqual([]);
  });

  it('treats pattern characters as text', () => {
    expect(searchRoster(roster, '[a-z]*')).toEqual([]);
  });

  it('returns the same roster for a blank query', () => {
    expect(searchRoster(roster, '  ')).toBe(roster);
  });
});

it.each([
  ['Erin Walsh', 'Erin', 'Walsh'],
  [' Ana  de Souza ', 'Ana', 'de Souza'],
  ['Madonna', 'Madonna', ''],
])('splits "%s" into "%s" and "%s"', (name, firstName, remainder) => {
  expect(splitName(name)).toEqual({ firstName, remainder });
});

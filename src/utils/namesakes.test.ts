import { buildStudent } from '../../test/builders';
import { createRosterEntry } from './names';
import { findNamesake } from './namesakes';

const joao = buildStudent({ displayName: 'João Silva' });
const roster = [createRosterEntry(joao)];

it('ignores case, accents and stray spaces', () => {
  expect(
    findNamesake(roster, buildStudent({ displayName: ' joao  SILVA' })),
  ).toBe(joao);
});

it('finds none once an initial is added', () => {
  expect(
    findNamesake(roster, buildStudent({ displayName: 'João P. Silva' })),
  ).toBeUndefined();
});

it('does not match a student with themselves', () => {
  expect(findNamesake(roster, joao)).toBeUndefined();
});

it('prefers an active namesake to an inactive one', () => {
  const inactiveJoao = buildStudent({
    displayName: 'João Silva',
    active: false,
  });

  expect(
    findNamesake(
      [createRosterEntry(inactiveJoao), ...roster],
      buildStudent({ displayName: 'João Silva' }),
    ),
  ).toBe(joao);
});

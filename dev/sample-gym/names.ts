/** Names are paired within a group, so that each full name is plausible. */
const NAME_GROUPS = [
  {
    firstNames:
      'Alice Ben Callum Chloe Daniel Ella Finn Freya George Grace Hannah Harry Isla Jack Katie Lewis Megan Oliver Quinn Ruby Tom Will',
    lastNames:
      'Bennett Carter Clarke Davies Evans Fletcher Hughes Lloyd-Jones Mitchell Palmer Reid Turner Whitaker',
  },
  {
    firstNames:
      'Ana Beatriz Bruno Caio Gabriela João Larissa Lucas Rafael Thiago Vitória',
    lastNames: 'Almeida Araújo Barbosa Conceição Gonçalves Ribeiro Silva',
  },
  {
    firstNames: 'Álvaro Carmen Diego Inés José Mateo Sofía Valentina Ximena',
    lastNames: 'Fernández García Ibáñez López Muñoz Núñez Ortega',
  },
  {
    firstNames: 'Aoife Ciarán Erin Liam Niamh Seán',
    lastNames: "Byrne Doyle McCarthy O'Neil Walsh",
  },
  {
    firstNames: 'Amara Chidi Emeka Ngozi Tunde Uche',
    lastNames: 'Adeyemi Balogun Eze Nwosu Okafor',
  },
  {
    firstNames: 'Arjun Dev Meera Nikhil Priya Rohan',
    lastNames: 'Iyer Kapoor Nair Patel Sharma',
  },
  {
    firstNames: 'Aisha Farah Layla Omar Yusuf Zara',
    lastNames: 'Ahmed Haddad Khan Malik Rahman',
  },
  {
    firstNames: 'Camille Émile Léa Noémie Pierre Zoë',
    lastNames: 'Dubois Fontaine Lefèvre Moreau Rousseau',
  },
  {
    firstNames: 'Hana Kenji Mei Ren Yuki',
    lastNames: 'Kimura Nakamura Sato Tanaka',
  },
  {
    firstNames: 'Björn Ingrid Jonas Maja Søren',
    lastNames: 'Åberg Hansen Lindström Müller',
  },
].map(group => ({
  firstNames: group.firstNames.split(' '),
  lastNames: group.lastNames.split(' '),
}));

const FIRST_NAME_COUNT = NAME_GROUPS.flatMap(group => group.firstNames).length;

/** Each round uses every first name once, with the group's next last name. */
function buildNameRound(roundIndex: number): string[] {
  return NAME_GROUPS.flatMap(({ firstNames, lastNames }) =>
    firstNames.map((firstName, index) => {
      const lastName = lastNames[(index + roundIndex) % lastNames.length];
      return `${firstName} ${lastName}`;
    }),
  );
}

/** Always the same list. Names are distinct for the first 328 and repeat after that. */
export function buildStudentNames(nameCount: number): string[] {
  const roundCount = Math.ceil(nameCount / FIRST_NAME_COUNT);
  return Array.from({ length: roundCount }, (_, index) => buildNameRound(index))
    .flat()
    .slice(0, nameCount);
}

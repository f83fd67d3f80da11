import { STUDENT_ID_TITLE } from '../exports/student-columns.js';
import type { ColumnRole } from './import-schemas.js';
import { getTermKey, indexTerms, listTerms } from './text-keys.js';

const ROLES_BY_TITLE = indexTerms<ColumnRole>([
  [
    'name',
    listTerms(`name, names, full name, display name, student name, member name,
      athlete name, client name, customer name, participant name, name last first,
      last name first name, last first, nombre, nombres, nombre completo,
      nombre y apellido, nombre y apellidos, nombre del alumno, nome, nomes,
      nome completo, nome do aluno`),
  ],
  [
    'firstName',
    listTerms(`first name, first, given name, forename, fname, student first name,
      member first name, primer nombre, nombre de pila, primeiro nome`),
  ],
  [
    'lastName',
    listTerms(`last name, last, surname, family name, lname, student last name,
      member last name, apellido, apellidos, sobrenome, último nome`),
  ],
  [
    'rank',
    listTerms(`belt, belts, rank, ranks, current belt, current rank, belt/rank,
      rank/belt, belt color, belt colour, belt level, cinturón, cinta, rango,
      faixa, faixa atual, graduação`),
  ],
  [
    'stripes',
    listTerms(`stripes, stripe, current stripes, stripe count, number of stripes,
      degrees, grados, rayas, franjas, graus, grau`),
  ],
  [
    'classCount',
    listTerms(`att. since test, att. since last test, attendance since test,
      attendance since promotion, attendance since last promotion,
      classes since promotion, classes since last promotion, classes since test,
      classes since last award, classes since stripe, classes since last stripe,
      clases desde la promoción, clases desde la última promoción,
      clases desde el examen, aulas desde a graduação, aulas desde a última graduação`),
  ],
  [
    'status',
    listTerms(`status, active, is active, member status, membership status,
      student status, estado, activo, situação, ativo`),
  ],
  ['studentId', [STUDENT_ID_TITLE]],
]);

/** These also occur as a report's heading and as status values, so they rank below "Name". */
const GENERIC_NAME_TITLES = new Set(
  listTerms(`student, students, member, members, athlete, athletes, client, customer,
    participant, alumno, alumnos, estudiante, aluno, alunos, atleta`),
);

const PRIVATE_TITLE_PATTERN =
  /mail|phone|mobile|cell|tel|contact|address|street|birth|dob|note|comment|medical|parent|guardian|correo|celular|direccion|endereco|nacimiento|nascimento|nota|observa/;

export function findTitleRole(title: string): ColumnRole | undefined {
  return ROLES_BY_TITLE.get(getTermKey(title));
}

export function isGenericNameTitle(title: string): boolean {
  return GENERIC_NAME_TITLES.has(getTermKey(title));
}

/** True for contact, birth-date and notes columns, whose values never leave the parser. */
export function isPrivateTitle(title: string): boolean {
  return PRIVATE_TITLE_PATTERN.test(getTermKey(title));
}

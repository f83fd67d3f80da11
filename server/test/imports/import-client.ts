import type { ImportPreview } from '../../src/imports/import-schemas.js';
import type { TestGym } from '../support/test-gym.js';

export function postPreview(gym: TestGym, file: string | Buffer, query = '') {
  return gym.api
    .post(`${gym.path}/student-imports/preview${query}`)
    .type('application/octet-stream')
    .send(Buffer.from(file));
}

export async function previewRows(gym: TestGym, file: string | Buffer) {
  const preview: ImportPreview = (await postPreview(gym, file).expect(200))
    .body;
  return preview.rows;
}

export function postRows(gym: TestGym, rows: object[]) {
  return gym.api.post(`${gym.path}/student-imports`, { rows });
}

export async function importFile(gym: TestGym, file: string | Buffer) {
  return (await postRows(gym, await previewRows(gym, file)).expect(201)).body;
}

/** The imported fields of every student, in a fixed order and with belts by name. */
export async function listRoster(gym: TestGym) {
  const { students, belts } = await gym.getSnapshot();
  return students
    .map(student => [
      student.displayName,
      belts.find(belt => belt.id === student.beltId)?.name,
      student.stripes,
      student.classesSinceLastAward,
      student.active,
    ])
    .sort();
}

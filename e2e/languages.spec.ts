import { expect, expectAccessible, getStudentTile, test } from './support';
import { signInInPortuguese } from './support/portuguese-actions';

test.use({ locale: 'pt-BR' });

test('a Brazilian device confirms a check-in in Portuguese', async ({
  page,
  gym,
  clock,
}) => {
  await gym.addStudent({ displayName: 'João Lima', classesSinceLastAward: 8 });
  await signInInPortuguese(page, gym.owner);
  await expect(getStudentTile(page, 'João Lima')).toBeVisible();
  await clock.pause();

  await getStudentTile(page, 'João Lima').tap();
  await clock.runFor(600);

  await expect(page.getByText('1 aula para o próximo grau')).toBeVisible();
  await expectAccessible(page);
});

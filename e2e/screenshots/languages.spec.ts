import { signInInPortuguese } from '../support/portuguese-actions';
import {
  expect,
  getButton,
  getStudentTile,
  openStaffTab,
  test,
} from '../support/screenshots';

test.use({ locale: 'pt-BR' });

test('first setup in Portuguese', async ({ page, emptyGym, capture }) => {
  await signInInPortuguese(page, emptyGym.owner);
  await expect(page.getByLabel('Nome da academia')).toBeVisible();
  await capture('portuguese-setup');

  await page.getByRole('button', { name: /^Roxa/ }).tap();
  await capture('portuguese-belt');
});

test('kiosk in Portuguese', async ({ page, emptyGym: gym, clock, capture }) => {
  const belt = { colorHex: '#F4F4EF', maxStripes: 4, classesPerStripe: null };
  await gym.saveSetup({ belts: [{ ...belt, name: 'Branca', order: 0 }] });
  await gym.addSlot({ title: 'Jiu-jítsu adulto' });
  await gym.addStudent({
    displayName: 'João Lima',
    beltName: 'Branca',
    stripes: 2,
    classesSinceLastAward: 7,
  });
  await signInInPortuguese(page, gym.owner);
  await expect(getStudentTile(page, 'João Lima')).toBeVisible();
  await clock.pause();
  await capture('portuguese-kiosk');

  await getStudentTile(page, 'João Lima').tap();
  await expect(page.getByTestId('confirmation')).toBeVisible();
  await capture('portuguese-confirmation');

  await clock.setGymTime('22:00');
  await capture('portuguese-kiosk-closed');
});

test('staff area in Portuguese', async ({ page, sampleGym, capture }) => {
  await signInInPortuguese(page, sampleGym.owner);
  await openStaffTab(page, 'Presenças');
  await expect(page.getByText('Esta semana')).toBeAttached();
  await capture('portuguese-attendance');

  await openStaffTab(page, 'Horários');
  await capture('portuguese-schedule');

  await openStaffTab(page, 'Ajustes');
  await capture('portuguese-settings');

  await openStaffTab(page, 'Alunos');
  await capture('portuguese-students');

  await getButton(page, 'Importar').tap();
  await capture('portuguese-import');
});

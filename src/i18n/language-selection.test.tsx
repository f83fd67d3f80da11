import { act, screen } from '@testing-library/react-native';
import { createTestAdapters } from '../../test/adapters';
import { tapTile } from '../../test/kiosk-actions';
import { ERIN, installFakeClock } from '../../test/kiosk-fixture';
import { advanceAppTime, launchApp, renderApp } from '../../test/render-app';
import {
  chooseOption,
  createServerWithPin,
  openStaffTab,
  pressButton,
} from '../../test/staff-actions';

installFakeClock();

function buildLocalization(languageTag: string) {
  const { localization } = createTestAdapters();
  return { ...localization, getLanguageTags: () => [languageTag] };
}

async function selectSpanishInSettings() {
  const app = await renderApp({ server: createServerWithPin() });
  await openStaffTab('Settings');
  await pressButton(/^Language/);
  await chooseOption('Español');
  return app;
}

it.each([
  ['es-MX', '2 clases para tu próximo grado'],
  ['pt-BR', '2 aulas para o próximo grau'],
  ['ja-JP', '2 classes to your next stripe'],
])('confirms a check-in on a %s device', async (languageTag, expectedText) => {
  const localization = buildLocalization(languageTag);
  await renderApp({ adapterOverrides: { localization } });

  await tapTile(ERIN);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('follows a change of the device language on return to the foreground', async () => {
  const localization = buildLocalization('en-US');
  const { adapters } = await renderApp({ adapterOverrides: { localization } });

  localization.getLanguageTags = () => ['pt-BR'];
  act(() => adapters.appLifecycle.enterForeground());
  await advanceAppTime();

  expect(screen.getByLabelText('Busque seu nome')).toBeOnTheScreen();
});

it('applies the choice in Settings at once', async () => {
  await selectSpanishInSettings();

  expect(screen.getByRole('tab', { name: 'Ajustes' })).toBeOnTheScreen();
});

it('keeps the choice in Settings across a restart', async () => {
  const { adapters } = await selectSpanishInSettings();
  await advanceAppTime(100);

  screen.unmount();
  await launchApp(adapters);

  expect(screen.getByLabelText('Busca tu nombre')).toBeOnTheScreen();
});

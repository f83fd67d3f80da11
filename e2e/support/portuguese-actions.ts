import type { Page } from '@playwright/test';
import type { Credentials } from '../../dev/server/messages';
import { getButton } from './controls';

/** For a page whose locale is pt-BR. */
export async function signInInPortuguese(
  page: Page,
  { email, password }: Credentials,
): Promise<void> {
  await page.goto('/');
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Senha', { exact: true }).fill(password);
  await getButton(page, 'Entrar').tap();
}

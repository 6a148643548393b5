import type { Page } from '@playwright/test';

import { PASSWORD } from '@test/support/testServer';

export async function submitSignIn(page: Page, email: string, password: string = PASSWORD) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export async function submitRegistration(page: Page, joinCode: string, email = 'ipek@example.org') {
  await page.getByRole('textbox', { name: 'Full name' }).fill('İpek Şahin');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await page.getByRole('textbox', { name: 'Organization code' }).fill(joinCode);
  await page.getByRole('button', { name: 'Register' }).click();
}

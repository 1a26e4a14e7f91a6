import { expect } from '@playwright/test';

export const codeField = (page) => page.getByRole('textbox', { name: '6-digit code' });

/** Waits for the sign-in screen, asks for a code for `email`, and waits for the code field. */
export async function askForCode(page, email) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(codeField(page)).toBeVisible();
}

/** Signs in by email on the sign-in screen, which must be open or opening, and waits until it has closed. */
export async function signInThroughScreen(page, api, email = 'shopper@example.com') {
  await askForCode(page, email);
  await codeField(page).fill(api.lastCode(email));
  await expect(codeField(page)).toBeHidden();
}

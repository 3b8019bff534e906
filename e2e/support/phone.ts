import type { Page } from '@playwright/test';
import { DEMO_ACCOUNTS, type DemoAccount } from '../../server/src/demo/directory/accounts';

export const goOffline = (page: Page) => page.context().setOffline(true);
export const goOnline = (page: Page) => page.context().setOffline(false);

/** Taps "Sign in with work account", and picks an account in the directory's window. */
export async function signInThroughDirectory(page: Page, account: DemoAccount = 'ranger') {
  const [directory] = await Promise.all([
    page.waitForEvent('popup'),
    page.getByRole('button', { name: 'Sign in with work account' }).click(),
  ]);
  await directory.getByRole('button', { name: DEMO_ACCOUNTS[account].name }).click();
}

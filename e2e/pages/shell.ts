import type { Page } from '@playwright/test';
import { expect, signInThroughDirectory, type DemoAccount } from '../support';
import { photographAndReview } from './evidence';
import { PrintPage } from './printing';
import { button, issue, openReview, recordDetails, type DraftDetails } from './recording';

/** From a closed app to Home, with council data and numbers. */
export async function signIn(page: Page, account: DemoAccount = 'ranger') {
  await page.goto('/');
  await signInThroughDirectory(page, account);
  await expect(button(page, 'New infringement')).toBeVisible();
}

export const openTab = (page: Page, name: 'Home' | 'Notices' | 'Settings') =>
  page.getByRole('tab', { name }).click();

/** Text on the screen in front. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const noticeRow = (page: Page, noticeNumber: string) =>
  page.getByRole('button', { name: new RegExp(`${noticeNumber} · \\$`) });

/** From Home to Home, leaving the notice unprinted. A vehicle notice gets one photo. */
export async function issueNotice(page: Page, details: DraftDetails = {}) {
  await recordDetails(page, details);
  await ((details.category ?? 'Vehicle') === 'Vehicle' ? photographAndReview : openReview)(page);
  await issue(page);
  await new PrintPage(page).skip();
  await expect(button(page, 'New infringement')).toBeVisible();
}

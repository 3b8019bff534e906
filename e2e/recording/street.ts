import type { Page } from '@playwright/test';
import { photographAndReview } from '../pages/evidence';
import { PrintPage } from '../pages/printing';
import { issue, recordDetails, type DraftDetails } from '../pages/recording';
import { signIn } from '../pages/shell';
import { goOffline, type DemoAccount } from '../support';

/** Signs in at the depot, and then walks out of range. */
export async function beginShift(page: Page, account?: DemoAccount) {
  await signIn(page, account);
  await goOffline(page);
}

/** From Home to the end of a printed vehicle notice. */
export async function ticketVehicle(page: Page, details?: DraftDetails) {
  await recordDetails(page, details);
  await photographAndReview(page);
  await issue(page);
  await new PrintPage(page).print();
}

/** Counts every tap that reaches the page, so that no step can go uncounted. */
export async function countTaps(page: Page) {
  const taps = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    document.addEventListener('pointerdown', () => (counter.count += 1), true);
    return counter;
  });
  return () => taps.evaluate(({ count }) => count);
}

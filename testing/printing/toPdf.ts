import type { Printout } from '@field-notices/domain/printing';
import type { Page } from '@playwright/test';

/** Prints with Chromium, which is also the engine behind Android's printing. */
export async function toPdf(page: Page, { html }: Printout): Promise<Buffer> {
  await page.setContent(html);
  await page.evaluate('document.fonts.ready');
  return page.pdf({ preferCSSPageSize: true });
}

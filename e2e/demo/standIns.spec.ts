import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '../support';

test('the back office says what to do while it is empty', async ({ page }) => {
  await page.goto('/back-office');
  await expect(page.getByText('Nothing has arrived')).toBeVisible();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
});

test('a page error or an outside request is caught', async ({ page, faults }) => {
  await page.route('https://outside.example/', (route) => route.abort());
  await page.goto('/back-office');
  await page.evaluate(async () => {
    await fetch('https://outside.example/').catch(() => undefined);
    setTimeout(() => {
      throw new Error('Broken');
    });
  });
  await expect.poll(() => faults.length).toBe(2);
  expect(faults.splice(0)).toEqual([
    'Request to https://outside.example/',
    expect.stringContaining('Broken'),
  ]);
});

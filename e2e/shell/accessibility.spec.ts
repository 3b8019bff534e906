import AxeBuilder from '@axe-core/playwright';
import { closeCamera, goToReview, pressShutter } from '../pages/evidence';
import { PrintPage } from '../pages/printing';
import { button, field, fillDetails, issue } from '../pages/recording';
import { noticeRow, openTab, shown } from '../pages/shell';
import { expect, signInThroughDirectory, test } from '../support';

const SIZES = {
  small: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
  'tablet-sideways': { width: 1180, height: 820 },
  phone: { width: 390, height: 844 },
};
const CONTROLS = 'input, textarea, select, button, [role=tab], [role=radio], [role=checkbox]';

/** Checks the screen in front at each size. With SCREENSHOTS set to a folder, it also saves each. */
async function inspect(page, name) {
  const save = (size) =>
    process.env.SCREENSHOTS &&
    page.screenshot({ path: `${process.env.SCREENSHOTS}/${size}/${name}.png` });

  for (const [size, viewport] of Object.entries(SIZES)) {
    await page.setViewportSize(viewport);
    // The printed notice's frame allows no scripts, so axe cannot enter it.
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ iframes: false, resultTypes: ['violations'] })
      .analyze();
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);
    expect.soft(serious, `${name} at ${size}`).toEqual([]);

    const tooSmall = await page
      .locator(CONTROLS)
      .filter({ visible: true })
      .evaluateAll((controls) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 48)
          .map((control) => control.ariaLabel ?? control.textContent),
      );
    expect.soft(tooSmall, `controls under 48 px on ${name} at ${size}`).toEqual([]);
    await save(size);
  }

  const largeText = await page.addStyleTag({ content: 'html { font-size: 200% }' });
  await save('large-text');
  await largeText.evaluate((style) => style.remove());
}

test('every screen passes axe and has thumb-sized controls, from a small phone to a tablet', async ({
  page,
}) => {
  test.slow();
  const check = async (name, landmark) => {
    await expect(landmark).toBeVisible();
    await inspect(page, name);
  };

  await page.goto('/');
  await check('sign-in', button(page, 'Sign in with work account'));
  await page.route('**/reference?*', (route) => route.abort());
  await signInThroughDirectory(page, 'supervisor');
  await check('reference-sync', shown(page, 'Connect once to download council data'));
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await check('home-empty', shown(page, 'No notices issued today'));

  await button(page, 'New infringement').click();
  await check('category', button(page, 'Next'));
  await button(page, 'Back').click();
  for (const category of ['person', 'animal']) {
    await button(page, `New ${category} notice`).click();
    await check(`details-${category}`, field(page, 'Offence'));
    await button(page, 'Back').click();
  }
  await button(page, 'New vehicle notice').click();
  await fillDetails(page);
  await check('details-vehicle', button(page, 'Next'));
  await button(page, 'Next').click();
  await button(page, 'Take photo').click();
  await pressShutter(page);
  await check('camera', button(page, 'Shutter'));
  await closeCamera(page);
  await check('evidence', button(page, 'Take photo'));
  await goToReview(page);
  await check('review', button(page, 'Issue'));
  await issue(page);
  await check('print', button(page, 'Print'));
  await new PrintPage(page).skip();
  await check('home', noticeRow(page, 'KC0000001'));

  await openTab(page, 'Settings');
  await check('settings', button(page, 'Sign out'));
  await openTab(page, 'Notices');
  await check('notices', field(page, 'Search notices'));
  await noticeRow(page, 'KC0000001').click();
  await check('notice-detail', button(page, 'Reprint'));
  await button(page, 'Withdraw').click();
  await button(page, 'Withdraw notice').click();
  await check('withdraw', shown(page, 'Give a reason of at least 10 characters'));
});

import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { goToReview, photographAndReview, takePhotos } from '../pages/evidence';
import { PrintPage } from '../pages/printing';
import {
  button,
  chooseOffence,
  field,
  issue,
  matches,
  openReview,
  recordDetails,
  tile,
} from '../pages/recording';
import { openTab } from '../pages/shell';
import { beginShift } from '../recording/street';
import { expect, goOffline, goOnline, noticeInBackOffice, test } from '../support';

/** Points the browser's camera at a drawing. */
const showCamera = (page: Page, svg: string) =>
  page.addInitScript((drawing) => {
    navigator.mediaDevices.getUserMedia = async () => {
      const image = new Image();
      image.src = `data:image/svg+xml,${encodeURIComponent(drawing)}`;
      await image.decode();
      const canvas = document.createElement('canvas');
      Object.assign(canvas, { width: image.width, height: image.height });
      setInterval(() => canvas.getContext('2d')!.drawImage(image, 0, 0), 100);
      canvas.getContext('2d')!.drawImage(image, 0, 0);
      return canvas.captureStream();
    };
  }, svg);

test('the screenshots in docs/images', async ({ page, demo }) => {
  const print = new PrintPage(page);
  const shoot = async (name: string) => {
    await page.mouse.move(0, 0);
    // Thumbnails, the preview and the camera's first frames have no signal of their own to wait for.
    await page.waitForTimeout(1500);
    await page.screenshot({ path: `docs/images/${name}.png` });
  };
  await showCamera(page, readFileSync('e2e/screenshots/parkedCar.svg', 'utf8'));
  await beginShift(page);

  await tile(page, 'Animal').click();
  await field(page, 'Find the animal').fill('D1234');
  await matches(page).first().click();
  await chooseOffence(page, 'A102');
  await field(page, 'Street address').fill('River Park');
  await button(page, 'Next').click();
  await openReview(page);
  await issue(page);
  await print.print('Handed over');
  await print.done();
  await recordDetails(page, { subject: '1ZX4QP', offence: 'P107', address: '8 Station Road' });
  await photographAndReview(page);
  await issue(page);
  await print.print();
  await print.done();
  await goOnline(page);
  await noticeInBackOffice(demo, 'KC0000002', ({ evidence }) => evidence.length);
  await goOffline(page);

  await tile(page, 'Vehicle').click();
  await field(page, 'Registration').fill('ABC123');
  await matches(page).first().click();
  await chooseOffence(page, 'P101');
  await field(page, 'Street address').fill('14 Station Road');
  await field(page, 'Street address').blur();
  await page.mouse.wheel(0, -1000);
  await shoot('details');
  await button(page, 'Next').click();
  await takePhotos(page);
  await shoot('camera');
  await goToReview(page);
  await expect(button(page, 'Issue')).toBeVisible();
  await shoot('review');
  await issue(page);
  await shoot('print');
  await print.print();
  await print.done();
  await shoot('home');
  await openTab(page, 'Notices');
  await shoot('notices');
});

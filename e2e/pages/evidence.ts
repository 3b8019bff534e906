import { expect, type Locator, type Page } from '@playwright/test';

const button = (page: Page, name: string): Locator =>
  page.getByRole('button', { name, exact: true });

/** On Camera: fires the shutter, and waits until the shot is on disk. */
export async function pressShutter(page: Page): Promise<void> {
  const count = page.getByRole('heading', { name: /^\d+ of 20$/ });
  const before = parseInt(await count.innerText());
  await button(page, 'Shutter').click();
  await expect(count).toHaveText(`${before + 1} of 20`);
}

/** From Evidence: takes photos and waits until they are saved, staying on Camera. */
export async function takePhotos(page: Page, count = 1): Promise<void> {
  await button(page, 'Take photo').click();
  for (let taken = 0; taken < count; taken++) await pressShutter(page);
  await expect(button(page, 'Last photo')).toBeEnabled();
}

export const closeCamera = (page: Page): Promise<void> => button(page, 'Close camera').click();

/** From a draft's Evidence or Camera. */
export const goToReview = (page: Page): Promise<void> => button(page, 'Review').last().click();

/** From a draft's Evidence to Review, by the shortest way. */
export async function photographAndReview(page: Page, count = 1): Promise<void> {
  await takePhotos(page, count);
  await goToReview(page);
}

/** From Evidence: records about a second of audio. */
export async function recordClip(page: Page): Promise<void> {
  await button(page, 'Record audio').click();
  await expect(page.getByRole('timer')).toHaveText(/Recording 0:(?!00)/);
  await button(page, 'Stop recording').click();
  await expect(button(page, 'Record audio')).toBeVisible();
}

/** A saved photo in any grid, counting from 1. */
export const photoTile = (page: Page, number: number): Locator =>
  page.getByRole('button', { name: new RegExp(`^Photo ${number}(?!\\d|.*(Saving|Loading|Not ))`) });

/** Opens a photo in the viewer, and gives the bytes of the saved file. */
export async function savedPhoto(page: Page, number: number): Promise<Buffer> {
  await photoTile(page, number).click();
  const image = page.getByRole('img', { name: `Photo ${number}`, exact: true });
  const bytes = await image.evaluate(async ({ src }: HTMLImageElement) => [
    ...new Uint8Array(await (await fetch(src)).arrayBuffer()),
  ]);
  await button(page, 'Close').click();
  return Buffer.from(bytes);
}

import { expect, type Page } from '@playwright/test';

export type CategoryName = 'Vehicle' | 'Person' | 'Animal';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const matches = (page: Page) =>
  page.getByRole('group', { name: 'Matches' }).getByRole('button');
export const offences = (page: Page) =>
  page.getByRole('group', { name: 'Offences' }).getByRole('button');
/** One of Home's three tiles. */
export const tile = (page: Page, category: CategoryName) =>
  button(page, `New ${category.toLowerCase()} notice`);
/** A line of Review. */
export const reviewed = (page: Page, label: string, value: string) =>
  button(page, `${label}: ${value}. Edit`);

/** From Home, through Category, to Details. */
export async function startDraft(page: Page, category: CategoryName = 'Vehicle') {
  await button(page, 'New infringement').click();
  await page.getByRole('combobox', { name: 'Category' }).selectOption({ label: category });
  await button(page, 'Next').click();
  await expect(page.getByRole('heading', { name: `${category} details` })).toBeVisible();
}

export async function chooseOffence(page: Page, code: string) {
  await field(page, 'Offence').fill(code);
  await offences(page).filter({ hasText: code }).first().click();
}

const LEAST = {
  Vehicle: { identifier: 'Registration', subject: 'ABC123', offence: 'P101' },
  Person: { identifier: 'Name', subject: 'Sam Sample', offence: 'L101' },
  Animal: { identifier: 'Registration tag', subject: 'T9001', offence: 'A101' },
};

export interface DraftDetails {
  category?: CategoryName;
  /** The plate, name or tag. */
  subject?: string;
  offence?: string;
  address?: string;
}

/** Types the least that a notice needs into an open Details. */
export async function fillDetails(page: Page, details: DraftDetails = {}) {
  const least = LEAST[details.category ?? 'Vehicle'];
  await field(page, least.identifier).fill(details.subject ?? least.subject);
  await chooseOffence(page, details.offence ?? least.offence);
  await field(page, 'Street address').fill(details.address ?? '12 High Street');
}

/** From Home to Evidence. */
export async function recordDetails(page: Page, details: DraftDetails = {}) {
  await startDraft(page, details.category);
  await fillDetails(page, details);
  await button(page, 'Next').click();
  await expect(button(page, 'Take photo')).toBeVisible();
}

/** From Evidence to Review. */
export async function openReview(page: Page) {
  await button(page, 'Review').click();
  await expect(button(page, 'Issue')).toBeVisible();
}

/** From Review to Print. */
export async function issue(page: Page) {
  await button(page, 'Issue').click();
  await expect(button(page, 'Print')).toBeVisible();
}

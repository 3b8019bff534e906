import { button, field, fillDetails, startDraft } from '../pages/recording';
import { issueNotice, noticeRow, openTab, shown, signIn } from '../pages/shell';
import {
  expect,
  goOffline,
  goOnline,
  noticeInBackOffice,
  signInThroughDirectory,
  test,
} from '../support';

const FIRST = 'KC0000001';

test('Acceptance 1: an offline vehicle notice is numbered and pending. Acceptance 2: it syncs on reconnect', async ({
  page,
  demo,
}) => {
  await signIn(page);
  await expect(shown(page, 'No notices issued today')).toBeVisible();
  await goOffline(page);
  await expect(shown(page, 'Offline')).toBeVisible();

  await issueNotice(page);
  await expect(noticeRow(page, FIRST)).toContainText('Pending');
  await expect(shown(page, '1 waiting to sync')).toBeVisible();

  await goOnline(page);
  await expect(noticeRow(page, FIRST)).toContainText('Synced', { timeout: 60_000 });
  await expect(shown(page, '0 waiting to sync')).toBeVisible();
  await noticeRow(page, FIRST).click();
  await expect(shown(page, 'Back-office id').locator('..')).toContainText(/[\da-f-]{36}/);
  await expect(shown(page, 'Uploaded')).toBeVisible();
  await noticeInBackOffice(demo, FIRST, ({ evidence }) => evidence.length === 1);
});

test('Acceptance 5: an issued notice is locked. Acceptance 6: only a supervisor withdraws, with a reason', async ({
  page,
  demo,
  newPhone,
}) => {
  await signIn(page);
  await issueNotice(page, { category: 'Person' });
  await noticeRow(page, FIRST).click();
  await expect(page.getByRole('button')).toHaveText([/^\W*$/, 'Add evidence', /Reprint$/]);
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await noticeInBackOffice(demo, FIRST);

  const supervisor = await newPhone();
  await signIn(supervisor, 'supervisor');
  await openTab(supervisor, 'Notices');
  await field(supervisor, 'Search notices').fill('sample');
  await noticeRow(supervisor, FIRST).click();
  await button(supervisor, 'Withdraw').click();
  await field(supervisor, 'Reason').fill('bad');
  await button(supervisor, 'Withdraw notice').click();
  await expect(shown(supervisor, 'Give a reason of at least 10 characters')).toBeVisible();

  await field(supervisor, 'Reason').fill('Issued to the wrong person');
  await button(supervisor, 'Withdraw notice').click();
  await expect(shown(supervisor, 'Notice withdrawn')).toBeVisible();
  await expect(button(supervisor, 'Withdraw')).toBeHidden();
  await noticeInBackOffice(demo, FIRST, ({ events }) =>
    events.some(({ action }) => action === 'withdrawn'),
  );

  await button(page, 'Back').click();
  await button(page, 'Sync now').click();
  await expect(noticeRow(page, FIRST)).toContainText('Withdrawn');
});

test('Acceptance 10: sign-out is blocked while a record is unsynced', async ({ page }) => {
  await signIn(page);
  await goOffline(page);
  await issueNotice(page, { category: 'Animal' });
  await openTab(page, 'Settings');
  await expect(shown(page, '1 record is waiting to sync')).toBeVisible();
  await expect(button(page, 'Sign out')).toBeDisabled();

  await goOnline(page);
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(page, 'Sign in with work account')).toBeVisible();
});

test('Acceptance 11: an account with no role is told that it is not enabled', async ({ page }) => {
  await page.goto('/');
  await signInThroughDirectory(page, 'noRole');
  await expect(shown(page, 'Your account is not enabled for infringements')).toBeVisible();
});

test.describe('with its service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the app restarts with no signal, on the screen that it was closed on', async ({ page }) => {
    await signIn(page);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await startDraft(page, 'Person');
    await fillDetails(page, { category: 'Person' });
    await button(page, 'Next').click();
    await expect(button(page, 'Take photo')).toBeVisible();

    await goOffline(page);
    await page.reload();
    await expect(button(page, 'Take photo').or(button(page, 'Next')).first()).toBeVisible();
    if (await button(page, 'Take photo').isVisible()) await button(page, 'Back').click();
    await expect(field(page, 'Name')).toHaveValue('Sam Sample');
  });
});

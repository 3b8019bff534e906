import { expect } from '@playwright/test';
import type { ReceivedNotice } from '../../server/src/demo/back-office/receivedNotices';
import { DEMO_BACK_OFFICE_KEY, type Demo } from '../../server/src/demo/startDemo';

/** Waits until the back office holds a notice, and until `isComplete` is true of what it holds. */
export async function noticeInBackOffice(
  demo: Demo,
  noticeNumber: string,
  isComplete: (received: ReceivedNotice) => unknown = () => true,
) {
  const find = () =>
    demo.backOffice
      .notices()
      .find((each) => each.notice.noticeNumber === noticeNumber && isComplete(each));
  await expect.poll(find, `${noticeNumber} reaches the back office`).toBeDefined();
  return find()!;
}

/** Sends a CSV or xlsx file as the council's nightly job would. It replaces the whole list. */
export async function uploadReference(demo: Demo, kind: string, file: string | Buffer, query = '') {
  const response = await fetch(`${demo.url}/reference/${kind}?force=true&${query}`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${DEMO_BACK_OFFICE_KEY}`, 'content-type': 'text/csv' },
    body: new Uint8Array(Buffer.from(file)),
  });
  expect(response.ok, await response.text()).toBe(true);
}
